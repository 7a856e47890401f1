import type { ValidationError } from './validationError';

export const MAX_NOTE_LENGTH = 2000;

/** Counts code points, as SQLite's `length` does, and not UTF-16 code units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function trimToNull(text: string | null): string | null {
  return text?.trim() || null;
}

export function validateLength(
  field: string,
  text: string | null,
  maxLength: number,
): ValidationError[] {
  if (text === null || text.length <= maxLength) return [];
  const length = countCharacters(text);
  return length > maxLength ? [{ field, code: 'too_long', maxLength, length }] : [];
}

export function validateNote(note: string | null): ValidationError[] {
  return validateLength('note', note, MAX_NOTE_LENGTH);
}
