/** Returns `NaN`, which every range check rejects, unless `text` is only digits. */
export function parseWholeNumber(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}
