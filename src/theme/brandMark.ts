/** A swallow-tailed flag with a tick, as stroked SVG path data in a 24 × 24 box. */
export const BRAND_MARK_PATH = 'M4.5 21.5V3.5H20L16.8 9.25L20 15H4.5M8.2 9.3L10.2 11.3L13.6 7.4';
