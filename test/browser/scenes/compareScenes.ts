import type { Scene } from './scene';

export const COMPARE_SCENES: Scene[] = [];
