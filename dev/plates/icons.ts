/** Icons and symbols that several plate diagrams share. A `Point` argument is the centre. */
import {
  drawCheckMark,
  drawCircle,
  drawCrossMark,
  drawPath,
  drawPolygon,
  drawRectangle,
  drawText,
  getPolarPoint,
  groupShapes,
} from './drawing';
import type { Bounds, ColorName, Point, Shape, ShapeStyle } from './drawing';

/** Draws a head and shoulders, `width` wide and 1.25 × `width` tall. */
export function drawPerson([x, y]: Point, width: number, style: ShapeStyle = {}): Shape {
  const radius = width / 2;
  const bottom = y + width * 0.625;
  return groupShapes([
    drawCircle([x, y - width * 0.345], width * 0.28, style),
    drawPath(
      `M ${x - radius} ${bottom} v ${-width * 0.1} a ${radius} ${radius} 0 0 1 ${width} 0 V ${bottom} Z`,
      style,
    ),
  ]);
}

/** Draws a cylinder whose side is divided into `segmentCount` bands. */
export function drawDatabase(
  [x, y]: Point,
  { width, height, segmentCount }: { width: number; height: number; segmentCount: number },
  style: ShapeStyle,
): Shape {
  const radiusX = width / 2;
  const radiusY = Math.min(7, width / 6);
  const left = x - radiusX;
  const top = y - height / 2;
  const arc = `a ${radiusX} ${radiusY} 0 0`;
  const dividers = Array.from({ length: segmentCount }, (_, index) =>
    drawPath(`M ${left} ${top + (index * height) / segmentCount} ${arc} 0 ${width} 0`, {
      stroke: style.stroke ?? 'background',
    }),
  );
  return groupShapes([
    drawPath(`M ${left} ${top} ${arc} 1 ${width} 0 v ${height} ${arc} 1 ${-width} 0 Z`, style),
    ...dividers,
  ]);
}

export function drawPadlock([x, y]: Point, color: ColorName): Shape {
  return groupShapes([
    drawPath(`M ${x - 7} ${y - 6} v -6 a 7 7 0 0 1 14 0 v 6`, { stroke: color, strokeWidth: 2.5 }),
    drawRectangle({ x: x - 12, y: y - 6, width: 24, height: 19 }, { fill: color }),
    drawCircle([x, y + 3], 2.5, { fill: 'background' }),
  ]);
}

export function drawDeleteIcon([x, y]: Point, color: ColorName): Shape {
  return drawPath(
    `M ${x - 9} ${y - 6} h 18 m -12 0 v -3 h 6 v 3 m -10 0 l 1.5 15 h 11 l 1.5 -15 m -9 4 v 7 m 4 -7 v 7`,
    { stroke: color },
  );
}

/** Draws the circuit symbol for a lamp. */
export function drawLamp(center: Point, radius: number, isLit: boolean): Shape {
  const formatPoint = (degrees: number): string => getPolarPoint(center, radius, degrees).join(' ');
  return groupShapes([
    drawCircle(center, radius, isLit ? { fill: 'subject' } : { fill: 'panel', stroke: 'muted' }),
    drawPath(
      `M ${formatPoint(45)} L ${formatPoint(225)} M ${formatPoint(135)} L ${formatPoint(315)}`,
      { stroke: isLit ? 'background' : 'muted' },
    ),
  ]);
}

export function drawDiamond(center: Point, radius: number, style: ShapeStyle): Shape {
  const corners = [0, 90, 180, 270].map((degrees) => getPolarPoint(center, radius, degrees));
  return drawPolygon(corners, style);
}

/** Marks the point on a timeline at which code evaluates a flag. */
export function drawFlagRead(center: Point): Shape {
  return drawDiamond(center, 6.5, { fill: 'subject', stroke: 'background', strokeWidth: 1 });
}

/** Draws a filled circle that contains a check mark or a cross. */
export function drawStatusBadge(center: Point, radius: number, isSuccess: boolean): Shape {
  return groupShapes([
    drawCircle(center, radius, { fill: isSuccess ? 'safe' : 'failure' }),
    isSuccess ? drawCheckMark(center, 'background') : drawCrossMark(center, 'background'),
  ]);
}

/** Draws a decision tree's question as a hexagon that fills `bounds`. */
export function drawDecisionNode(text: string, bounds: Bounds): Shape {
  const { x, y, width, height } = bounds;
  const cornerInset = 11;
  const middleY = y + height / 2;
  const outline: Point[] = [
    [x, middleY],
    [x + cornerInset, y],
    [x + width - cornerInset, y],
    [x + width, middleY],
    [x + width - cornerInset, y + height],
    [x + cornerInset, y + height],
  ];
  return groupShapes([
    drawPolygon(outline, { fill: 'panel', stroke: 'line' }),
    drawText(text, [x + width / 2, middleY], { anchor: 'middle' }),
  ]);
}
