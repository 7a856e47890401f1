import { drawCheckMark, drawCircle, drawLine, drawPolygon, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, projectPoint, sampleCurve } from '../../plot';
import type { Plot } from '../../plot';

const BREAK_PROBABILITY = 0.01;
const CHANGES_PER_WEEK = 20;
const WEEK_COUNT = 10;
const CHANGE_COUNT = CHANGES_PER_WEEK * WEEK_COUNT;
const PLOT: Plot = {
  bounds: { x: 50, y: 52, width: 260, height: 144 },
  xRange: [0, CHANGE_COUNT],
  yRange: [0, 1],
};

function getWorkingProbability(untestedChangeCount: number): number {
  return (1 - BREAK_PROBABILITY) ** untestedChangeCount;
}

function drawEndLabel(untestedChangeCount: number, color: ColorName): Shape[] {
  const probability = getWorkingProbability(untestedChangeCount);
  const [x, y] = projectPoint(PLOT, CHANGE_COUNT, probability);
  return [
    drawCircle([x, y], 3, { fill: color }),
    drawText(`${Math.round(probability * 100)}%`, [x + 8, y], {
      color,
      isBold: true,
      fontSize: 13,
    }),
  ];
}

function drawDiagram(): Shape[] {
  const weekStarts = Array.from({ length: WEEK_COUNT }, (_, week) => week * CHANGES_PER_WEEK);
  const weeklyCurve = weekStarts.flatMap((start) =>
    sampleCurve(PLOT, (change) => getWorkingProbability(change - start), [
      start,
      start + CHANGES_PER_WEEK,
    ]),
  );
  const untestedCurve = sampleCurve(PLOT, getWorkingProbability);
  const tickCounts = [0, 50, 100, 150, 200];
  return [
    drawText('chance that the off path still works', [16, 20], { isBold: true }),
    drawPolygon([...untestedCurve, projectPoint(PLOT, CHANGE_COUNT, 0), projectPoint(PLOT, 0, 0)], {
      fill: 'failure',
      fillOpacity: 0.14,
    }),
    drawAxes(
      PLOT,
      tickCounts.map((count) => [count, String(count)]),
      [
        [0, '0'],
        [0.5, '50%'],
        [1, '100%'],
      ],
    ),
    drawLine(untestedCurve, { stroke: 'failure', strokeWidth: 2 }),
    drawLine(weeklyCurve, { stroke: 'safe', strokeWidth: 2 }),
    ...weekStarts.map((start) => drawCheckMark([projectPoint(PLOT, start, 1)[0] + 1, 41])),
    ...drawEndLabel(CHANGES_PER_WEEK, 'safe'),
    ...drawEndLabel(CHANGE_COUNT, 'failure'),
    drawText('tested and fixed weekly', [310, 94], { anchor: 'end', color: 'safe' }),
    drawText('never run again', [64, 176], { color: 'failure' }),
    drawText('changes merged, at an example 1% risk each', [180, 225], {
      anchor: 'middle',
      color: 'muted',
    }),
  ];
}

const plate: PlateSource = {
  id: 38,
  title: 'The off path decays',
  body: [
    'Once a rollout reaches 100%, traffic stops exercising the old code, while the system around it keeps moving. A column is renamed, a credential expires, a template loses a variable. Nothing reports the damage, and the flag goes on looking like a way back.',
    'A simple model shows the pace. Give each merged change a 1% chance of breaking the unused path, independently of the others; after n changes it works with probability 0.99ⁿ. That falls to a half at 69 changes and to 13% at 200, which is ten weeks for a team merging 20 a week. A weekly test, with repairs, keeps the figure near 82% at worst. Whatever your real rates are, a passing test means less with every change merged after it. Keep running the off test, or remove the flag and stop counting on it.',
  ].join('\n\n'),
  checks: [
    'Ask the logs when the off path last served a real request.',
    'Look for off-path tests that have been skipped or quarantined.',
    'Call the old path’s dependencies with its production credentials.',
  ],
  altText:
    'A chart in which the chance that an untested off path works falls to 13% over 200 changes, while weekly tests hold it in a sawtooth between 82% and 100%.',
  drawDiagram,
};

export default plate;
