/** Drawing primitives for plate diagrams. Coordinates are points on a 358 × 240 canvas. */

export const CANVAS_WIDTH = 358;
export const CANVAS_HEIGHT = 240;
export const MIN_FONT_SIZE = 11;

export const PALETTE = {
  background: '#0C3763',
  panel: '#17497D',
  line: '#FFFFFF',
  muted: '#A9C4E2',
  subject: '#FFC55C',
  safe: '#7FD8A0',
  failure: '#FF9C94',
} as const;

/** JetBrains Mono advances 0.6 em per character, so label bounds are exact. */
const CHARACTER_WIDTH_EM = 0.6;
const LINE_HEIGHT_EM = 1.25;
const ARROWHEAD_LENGTH = 7;

export type ColorName = keyof typeof PALETTE;
export type Point = readonly [x: number, y: number];

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface LabelLayout {
  text: string;
  fontSize: number;
  bounds: Bounds;
  /** The box that the label must fit in, if it has one. */
  container?: Bounds;
}

export interface Shape {
  markup: string;
  labels: LabelLayout[];
}

export interface ShapeStyle {
  /** Defaults to `line` for an unfilled shape and to no stroke for a filled one. */
  stroke?: ColorName;
  strokeWidth?: number;
  isDashed?: boolean;
  fill?: ColorName;
  fillOpacity?: number;
}

export interface TextStyle {
  color?: ColorName;
  fontSize?: number;
  anchor?: 'start' | 'middle' | 'end';
  isBold?: boolean;
}

export function groupShapes(shapes: Shape[]): Shape {
  return {
    markup: shapes.map((shape) => shape.markup).join(''),
    labels: shapes.flatMap((shape) => shape.labels),
  };
}

function drawElement(tagAndGeometry: string, style: ShapeStyle): Shape {
  const stroke = style.stroke ?? (style.fill ? undefined : 'line');
  const attributes = [
    `fill="${style.fill ? PALETTE[style.fill] : 'none'}"`,
    `fill-opacity="${style.fillOpacity ?? 1}"`,
    `stroke="${stroke ? PALETTE[stroke] : 'none'}"`,
    `stroke-width="${style.strokeWidth ?? 1.5}"`,
    style.isDashed ? 'stroke-dasharray="3 4"' : '',
    'stroke-linecap="round" stroke-linejoin="round"',
  ];
  return { markup: `<${tagAndGeometry} ${attributes.join(' ')}/>`, labels: [] };
}

export function drawLine(points: Point[], style: ShapeStyle = {}): Shape {
  return drawElement(`polyline points="${points.join(' ')}"`, style);
}

export function drawPolygon(points: Point[], style: ShapeStyle = {}): Shape {
  return drawElement(`polygon points="${points.join(' ')}"`, style);
}

/** `pathData` is SVG path data. */
export function drawPath(pathData: string, style: ShapeStyle = {}): Shape {
  return drawElement(`path d="${pathData}"`, style);
}

export function drawCircle([x, y]: Point, radius: number, style: ShapeStyle = {}): Shape {
  return drawElement(`circle cx="${x}" cy="${y}" r="${radius}"`, style);
}

export function drawRectangle(
  { x, y, width, height }: Bounds,
  style: ShapeStyle & { cornerRadius?: number } = {},
): Shape {
  const geometry = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  return drawElement(`rect ${geometry} rx="${style.cornerRadius ?? 4}"`, style);
}

/** Draws `text` centred vertically on `y`. A `\n` starts a new line. */
export function drawText(text: string, [x, y]: Point, style: TextStyle = {}): Shape {
  const { color = 'line', fontSize = MIN_FONT_SIZE, anchor = 'start', isBold = false } = style;
  const lines = text.split('\n');
  return groupShapes(
    lines.map((line, index) => {
      const centerY = y + (index - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT_EM;
      const width = line.length * fontSize * CHARACTER_WIDTH_EM;
      const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
      const position = `x="${left}" y="${centerY + fontSize * 0.36}"`;
      const font = `font-size="${fontSize}" font-weight="${isBold ? 700 : 500}"`;
      const content = line.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
      const bounds = { x: left, y: centerY - fontSize / 2, width, height: fontSize };
      return {
        markup: `<text ${position} ${font} fill="${PALETTE[color]}">${content}</text>`,
        labels: [{ text: line, fontSize, bounds }],
      };
    }),
  );
}

/** Draws a rectangle with a centred label. A solid bright fill gets dark text. */
export function drawBox(
  text: string,
  bounds: Bounds,
  style: ShapeStyle & TextStyle & { cornerRadius?: number } = {},
): Shape {
  const isDarkFill = !style.fill || style.fill === 'panel' || style.fill === 'background';
  const hasBrightFill = !isDarkFill && (style.fillOpacity ?? 1) > 0.5;
  const color = style.color ?? (hasBrightFill ? 'background' : style.stroke);
  const center: Point = [bounds.x + bounds.width / 2, bounds.y + bounds.height / 2];
  const label = drawText(text, center, { ...style, color, anchor: 'middle' });
  return {
    markup: drawRectangle(bounds, style).markup + label.markup,
    labels: label.labels.map((layout) => ({ ...layout, container: bounds })),
  };
}

/** Returns the point `radius` from `center`, at `degrees` clockwise from twelve o'clock. */
export function getPolarPoint([x, y]: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

/** Draws an arrowhead whose tip is at `tip`, pointing away from `origin`. */
export function drawArrowhead(origin: Point, tip: Point, color: ColorName = 'line'): Shape {
  const backDegrees = (Math.atan2(origin[0] - tip[0], tip[1] - origin[1]) * 180) / Math.PI;
  const corners = [-26, 26].map((offset) =>
    getPolarPoint(tip, ARROWHEAD_LENGTH, backDegrees + offset),
  );
  return drawPolygon([tip, ...corners], { fill: color, stroke: color, strokeWidth: 0.75 });
}

/** Draws a line through `points` with an arrowhead on the last one. */
export function drawArrow(
  points: Point[],
  style: ShapeStyle & { isBidirectional?: boolean } = {},
): Shape {
  const [first, second] = points;
  const [beforeLast, last] = points.slice(-2);
  if (!first || !second || !beforeLast || !last) {
    throw new Error(`drawArrow needs at least 2 points, received ${points.length}`);
  }
  return groupShapes([
    drawLine(points, style),
    drawArrowhead(beforeLast, last, style.stroke),
    ...(style.isBidirectional ? [drawArrowhead(second, first, style.stroke)] : []),
  ]);
}

/** Draws a ring segment between two angles, in degrees clockwise from twelve o'clock. */
export function drawSector(
  center: Point,
  [innerRadius, outerRadius]: readonly [number, number],
  [startDegrees, endDegrees]: readonly [number, number],
  style: ShapeStyle = {},
): Shape {
  const largeArcFlag = endDegrees - startDegrees > 180 ? 1 : 0;
  const formatPoint = (radius: number, degrees: number): string =>
    getPolarPoint(center, radius, degrees).join(' ');
  const pathData = [
    `M ${formatPoint(outerRadius, startDegrees)}`,
    `A ${outerRadius} ${outerRadius} 0 ${largeArcFlag} 1 ${formatPoint(outerRadius, endDegrees)}`,
    `L ${formatPoint(innerRadius, endDegrees)}`,
    `A ${innerRadius} ${innerRadius} 0 ${largeArcFlag} 0 ${formatPoint(innerRadius, startDegrees)}`,
    'Z',
  ];
  return drawPath(pathData.join(' '), style);
}

export function drawCheckMark([x, y]: Point, color: ColorName = 'safe'): Shape {
  return drawPath(`M ${x - 5} ${y} l 3.5 4 l 6.5 -8`, { stroke: color, strokeWidth: 2 });
}

export function drawCrossMark([x, y]: Point, color: ColorName = 'failure'): Shape {
  return drawPath(`M ${x - 4} ${y - 4} l 8 8 m 0 -8 l -8 8`, { stroke: color, strokeWidth: 2 });
}
