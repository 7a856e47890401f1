import bundledPlates from '../assets/plates/plates.json';
import type { Plate } from '../domain/plateSearch';

/** In ID order, which keeps each topic's plates together. */
export const PLATES: Plate[] = bundledPlates;

export function findPlate(plateId: number): Plate | undefined {
  return PLATES.find(({ id }) => id === plateId);
}
