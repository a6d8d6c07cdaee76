/** Phones have the native animation driver that Paper asks for. */
export function chooseAnimationDriver(): void {}
