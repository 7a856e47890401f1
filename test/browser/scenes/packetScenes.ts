import type { Scene } from './scene';

export const PACKET_SCENES: Scene[] = [];
