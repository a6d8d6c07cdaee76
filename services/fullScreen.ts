/** Null where there is no such control: a phone app's desk clock fills the screen already. */
export const toggleFullScreen: (() => void) | null = null;

export function leaveFullScreen(): void {}
