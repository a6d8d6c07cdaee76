/** Has a browser ask before it reloads or leaves the page. A phone app has no such moment. */
export function useUnloadWarning(_unsaved: boolean): void {}
