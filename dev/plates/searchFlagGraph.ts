/** The example dependency graph that the enable-order and removal-order plates both draw. */
import { drawArrow } from './drawing';
import type { Point, Shape, ShapeStyle } from './drawing';

export interface FlagNode {
  name: string;
  prerequisites: string[];
  /** Position across the graph: -1 and 1 are its sides, 0 is its centre line. */
  lane: number;
}

/** Example graph, in topological order. */
export const SEARCH_FLAGS: FlagNode[] = [
  { name: 'schema', prerequisites: [], lane: 0 },
  { name: 'index', prerequisites: ['schema'], lane: -1 },
  { name: 'api', prerequisites: ['schema'], lane: 1 },
  { name: 'ranking', prerequisites: ['index'], lane: -1 },
  { name: 'filters', prerequisites: ['index', 'api'], lane: 1 },
  { name: 'page', prerequisites: ['ranking', 'filters'], lane: 0 },
];
export function getPrerequisites(flag: FlagNode): FlagNode[] {
  return SEARCH_FLAGS.filter(({ name }) => flag.prerequisites.includes(name));
}

/** Returns the number of links in the longest chain of prerequisites below `flag`. */
export function getDepth(flag: FlagNode): number {
  return Math.max(-1, ...getPrerequisites(flag).map(getDepth)) + 1;
}

/** Draws an arrow between two node centres, shortened by `inset` at each end. */
export function drawLink(from: Point, to: Point, inset: number, style: ShapeStyle): Shape {
  const scale = inset / Math.hypot(to[0] - from[0], to[1] - from[1]);
  const offsetX = (to[0] - from[0]) * scale;
  const offsetY = (to[1] - from[1]) * scale;
  return drawArrow(
    [
      [from[0] + offsetX, from[1] + offsetY],
      [to[0] - offsetX, to[1] - offsetY],
    ],
    style,
  );
}
