export const MIN_COMPARED_FLAGS = 2;
export const MAX_COMPARED_FLAGS = 6;

export function canCompareFlags(flagCount: number): boolean {
  return flagCount >= MIN_COMPARED_FLAGS && flagCount <= MAX_COMPARED_FLAGS;
}
