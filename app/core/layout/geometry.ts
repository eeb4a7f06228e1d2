import type { Rect } from './elements';

/** Every layout coordinate is in units of 0.1 mm. */
export const UNITS_PER_MM = 10;
export const UNITS_PER_INCH = 254;

export const SLIP_RECT: Rect = { x: 0, y: 0, width: 1800, height: 900 };
/** The left margin is wider, for punching. */
export const CONTENT_RECT: Rect = { x: 130, y: 50, width: 1620, height: 800 };
export const CONTENT_RIGHT = CONTENT_RECT.x + CONTENT_RECT.width;

export const LABEL_CELL_WIDTH = 150;

export const STROKE_WIDTHS = { digit: 1.2, rule: 1.8, frame: 4, digitGroup: 5, strike: 1.6 } as const;
