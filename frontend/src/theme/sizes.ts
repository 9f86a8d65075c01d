export const RADIUS = { control: 8, row: 12, card: 16, summary: 20, sheet: 28 } as const;

export const TOUCH_TARGET = 44;
export const SCREEN_GUTTER = 12;

/** Owner screens are centred at this width in a desktop browser. */
export const PHONE_COLUMN = 480;

/** From this width, staff get a side rail and panes. */
export const WIDE_SCREEN = 960;

/** Bottom padding that lets a list's last row scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;
