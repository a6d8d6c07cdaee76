export const GUTTER = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 20;
export const RADIUS = { row: 12, card: 16, banner: 40 } as const;
export const TOUCH_TARGET = 48;

/** A window whose short side is under this is a phone. */
export const PHONE_SHORT_SIDE = 600;
/** From this width the drawer is permanent. */
export const WIDE_WINDOW = 768;
export const DRAWER_WIDTH = { sliding: 264, permanent: 184 } as const;
/** A window narrower than this, measured against its text size, is cramped. */
export const CRAMPED_UNDER = 310;
/** An upright tablet has less, and reads better as one large column. */
export const TWO_COLUMNS_FROM = 620;
export const MAX_WIDTH = { form: 560, page: 1280 } as const;

/** A second tap this soon and this near is the same gesture. */
export const DOUBLE_TAP = { milliseconds: 300, reach: 24 } as const;
