import type { Scene } from './scene';

export const PLATE_SCENES: Scene[] = [];
