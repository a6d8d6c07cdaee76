export const storage = {
  storage: {
    saved: 'Saved',
    notSaved: 'Not saved. Try again at the top of the page.',
    saveFailed: 'Could not save to this device. Your changes are kept while the app stays open.',
    readFailed: 'Your saved data could not be read. If you start again, a copy of it is kept.',
    advancedReset:
      'Your severance details could not be read and were reset. Please enter them again.',
    newerTitle: 'Please update the app',
    newerBody:
      'Your data was saved by a newer version. It is untouched, and opens after the update.',
  },
};
