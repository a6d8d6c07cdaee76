export const settings = {
  settings: {
    work: 'Work and pay',
    pay: 'Pay',
    employment: 'Started {{date}} · period starts on day {{day}}',
    advancedCaption: 'Bonus, allowances, pension, interim settlement, tax',
    display: 'Privacy and alerts',
    hideCaption: 'On Home, the desk clock, the history, widgets and notifications',
    notify: 'Milestone notifications',
    notifyCaption: 'Your first anniversary, ₩1M and ₩10M',
    notifyDenied:
      'Notifications are not allowed. You can allow them in the system settings. Celebrations still show in the app.',
    notifyUnavailable: 'Notifications need the phone app. Celebrations still show here.',
    usage: 'Usage data',
    usageCaption: 'What is collected, and your consent',
    deleteAll: 'Delete all data',
    deleteTitle: 'Delete all data?',
    deleteBody:
      'Your pay, history and settings are removed from this device. This cannot be undone.',
    deleteFailed: 'Some data could not be deleted. Please try again.',
  },
  theme: {
    legend: 'Theme',
    auto: 'Automatic',
    autoCaption: 'Passbook when light, desk clock when dark',
    passbook: 'Passbook',
    passbookCaption: 'Blue ink on ruled paper',
    deskclock: 'Desk clock',
    deskclockCaption: 'Glowing digits on black',
    flip: 'Flip',
    flipCaption: 'Cards that turn as you earn',
  },
};
