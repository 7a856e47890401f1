import { drawLine, drawText, groupShapes } from './drawing';
import type { Bounds, Point, Shape, ShapeStyle } from './drawing';

export type Interval = readonly [minimum: number, maximum: number];
export type AxisTick = readonly [value: number, label: string];

/** A rectangle of the canvas with a data range along each axis. */
export interface Plot {
  bounds: Bounds;
  xRange: Interval;
  yRange: Interval;
}

const CURVE_SEGMENT_COUNT = 160;

/** Converts the data values `x` and `y` to canvas coordinates. */
export function projectPoint({ bounds, xRange, yRange }: Plot, x: number, y: number): Point {
  return [
    bounds.x + ((x - xRange[0]) / (xRange[1] - xRange[0])) * bounds.width,
    bounds.y + (1 - (y - yRange[0]) / (yRange[1] - yRange[0])) * bounds.height,
  ];
}

export function sampleCurve(
  plot: Plot,
  formula: (x: number) => number,
  [start, end]: Interval = plot.xRange,
): Point[] {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const x = start + ((end - start) * index) / CURVE_SEGMENT_COUNT;
    return projectPoint(plot, x, formula(x));
  });
}

export function drawCurve(
  plot: Plot,
  formula: (x: number) => number,
  style: ShapeStyle & { xRange?: Interval } = {},
): Shape {
  return drawLine(sampleCurve(plot, formula, style.xRange), { strokeWidth: 2, ...style });
}

export function drawAxes(plot: Plot, xTicks: AxisTick[] = [], yTicks: AxisTick[] = []): Shape {
  const { x: left, y: top, width, height } = plot.bounds;
  const bottom = top + height;
  const axisStyle: ShapeStyle = { stroke: 'muted', strokeWidth: 1 };
  const xTickShapes = xTicks.flatMap(([value, label]) => {
    const [x] = projectPoint(plot, value, plot.yRange[0]);
    return [
      drawLine(
        [
          [x, bottom],
          [x, bottom + 3],
        ],
        axisStyle,
      ),
      drawText(label, [x, bottom + 12], { color: 'muted', anchor: 'middle' }),
    ];
  });
  const yTickShapes = yTicks.flatMap(([value, label]) => {
    const [, y] = projectPoint(plot, plot.xRange[0], value);
    return [
      drawLine(
        [
          [left - 3, y],
          [left, y],
        ],
        axisStyle,
      ),
      drawText(label, [left - 6, y], { color: 'muted', anchor: 'end' }),
    ];
  });
  const axes = drawLine(
    [
      [left, top],
      [left, bottom],
      [left + width, bottom],
    ],
    axisStyle,
  );
  return groupShapes([axes, ...xTickShapes, ...yTickShapes]);
}
