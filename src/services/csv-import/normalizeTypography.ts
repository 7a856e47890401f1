export const UNICODE_DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Replaces typographic dashes and full-width characters with ASCII. For numbers and dates only. */
export function normalizeTypography(text: string): string {
  return text
    .replace(UNICODE_DASH_PATTERN, '-')
    .replace(FULL_WIDTH_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
}
