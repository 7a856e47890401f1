import { drawCircle, drawLine, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, projectPoint } from '../../plot';
import type { Plot } from '../../plot';

const CRITICAL_Z_SCORE = 1.96;
const INTEGRATION_CELL_COUNT = 200;
const EXAMPLE_Z_SCORES = [
  0.3, -0.5, 0.4, 1, 0.8, 1.6, 2.3, 1.7, 1.2, 1.4, 0.8, 0.4, 0.7, 0.2, -0.2, 0.1, -0.3, -0.1, 0.3,
  0.1,
];
const LABELLED_LOOKS = [1, 5, 10, 20];
const TRACE_PLOT: Plot = {
  bounds: { x: 20, y: 38, width: 318, height: 56 },
  xRange: [0.4, 20.6],
  yRange: [-CRITICAL_Z_SCORE, CRITICAL_Z_SCORE],
};
const BAR_PLOT: Plot = {
  bounds: { x: 20, y: 128, width: 318, height: 80 },
  xRange: [0.4, 20.6],
  yRange: [0, 25],
};

function getNormalDensity(value: number): number {
  return Math.exp(-(value ** 2) / 2) / Math.sqrt(2 * Math.PI);
}

/** Integrates a Gaussian random walk numerically, removing the mass that crosses at each look. */
function computeFalsePositivePercents(lookCount: number): number[] {
  const percents: number[] = [];
  let cells = [{ sum: 0, probability: 1 }];
  for (let look = 1; look <= lookCount; look += 1) {
    const limit = CRITICAL_Z_SCORE * Math.sqrt(look);
    const cellWidth = (2 * limit) / INTEGRATION_CELL_COUNT;
    const previousCells = cells;
    cells = Array.from({ length: INTEGRATION_CELL_COUNT }, (_, index) => {
      const sum = -limit + (index + 0.5) * cellWidth;
      const density = previousCells.reduce(
        (total, cell) => total + cell.probability * getNormalDensity(sum - cell.sum),
        0,
      );
      return { sum, probability: density * cellWidth };
    });
    percents.push(100 * (1 - cells.reduce((total, cell) => total + cell.probability, 0)));
  }
  return percents;
}

function drawBar(percent: number, index: number): Shape[] {
  const [x, top] = projectPoint(BAR_PLOT, index + 1, percent);
  const [, nominalY] = projectPoint(BAR_PLOT, 0, 5);
  const isLabelled = LABELLED_LOOKS.includes(index + 1);
  const style: ShapeStyle = { fillOpacity: isLabelled ? 1 : 0.5 };
  return [
    drawPath(`M ${x - 5.5} ${top} h 11 V ${nominalY} h -11 Z`, { ...style, fill: 'failure' }),
    drawPath(`M ${x - 5.5} ${nominalY} h 11 V 208 h -11 Z`, { ...style, fill: 'safe' }),
    ...(isLabelled
      ? [drawText(`${Math.round(percent)}%`, [x - 1, top - 11], { isBold: true, anchor: 'middle' })]
      : []),
  ];
}

function drawDiagram(): Shape[] {
  const tracePoints = EXAMPLE_Z_SCORES.map((zScore, index) =>
    projectPoint(TRACE_PLOT, index + 1, zScore),
  );
  const peak = projectPoint(TRACE_PLOT, 7, Math.max(...EXAMPLE_Z_SCORES));
  return [
    drawRectangle(TRACE_PLOT.bounds, { fill: 'panel', cornerRadius: 0 }),
    drawPath('M 20 38 H 338 M 20 94 H 338', { stroke: 'subject', isDashed: true, strokeWidth: 1 }),
    drawLine(tracePoints),
    ...tracePoints.map((point) => drawCircle(point, 2, { fill: 'line' })),
    drawCircle(peak, 4.5, { fill: 'failure' }),
    drawText('a false "win"', [peak[0], 18], { color: 'failure', anchor: 'middle' }),
    drawText('p = 0.05', [338, 28], { color: 'subject', anchor: 'end' }),
    drawText('identical variants', [84, 82], { color: 'muted' }),
    drawText('chance of a false result', [20, 114], { isBold: true }),
    ...computeFalsePositivePercents(EXAMPLE_Z_SCORES.length).flatMap(drawBar),
    drawAxes(BAR_PLOT, [
      [1, '1'],
      [5, '5'],
      [10, '10'],
      [20, '20'],
    ]),
    drawText('looks', [250, 220], { color: 'muted', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 68,
  title: 'Peeking manufactures winners',
  body: [
    'A significance test at the 5% level promises few false alarms on one condition: you read it once, at a sample size chosen beforehand. As data arrives the statistic wanders, even between identical variants. Stopping the first time it crosses the line turns every look into another chance to be fooled.',
    'With equal amounts of data between looks, five of them raise the false positive rate to 14%, ten to 19% and twenty to 25%. The upper trace is an illustration with no real effect: stopped at the seventh look, it would have shipped as a success. Either fix the end date and keep to it, or use a sequential method that budgets for looking. Five planned looks, each demanding p below 0.0158, bring the total back to 5%. Keep watching for harm throughout.',
  ].join('\n\n'),
  checks: [
    'Find the planned sample size in a record dated before the start.',
    'Learn whether the results page uses a fixed-horizon or a sequential test.',
    'Run identical variants against each other many times and count the winners.',
  ],
  altText:
    'A test statistic with no true effect briefly crosses the significance line, above bars showing false positives rising from 5% at one look to 25% at twenty.',
  drawDiagram,
};

export default plate;
