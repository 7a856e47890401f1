import {
  drawArrow,
  drawBox,
  drawCircle,
  drawPath,
  drawRectangle,
  drawText,
  groupShapes,
} from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, projectPoint } from '../../plot';
import type { Plot } from '../../plot';

const DAILY_MISMATCH_PERCENTS = [3.1, 3, 0.42, 0.38, 0.4, 0.05, 0.055, 0.048, 0.005, 0.004, 0.004];
const GATE_PERCENT = 0.01;
const FIXES = [
  { day: 3, name: 'order' },
  { day: 6, name: 'time zones' },
  { day: 9, name: 'deletions' },
];
const PLOT: Plot = {
  bounds: { x: 52, y: 34, width: 290, height: 172 },
  xRange: [0.5, 11.5],
  yRange: [-3, 0.7],
};

function drawDay(percent: number, index: number): Shape {
  const [x, top] = projectPoint(PLOT, index + 1, Math.log10(percent));
  const color = percent < GATE_PERCENT ? 'safe' : 'failure';
  return groupShapes([
    drawPath(`M ${x} 206 V ${top}`, { stroke: color, strokeWidth: 1.2 }),
    drawCircle([x, top], 4.5, { fill: color }),
  ]);
}

function drawFixLabel({ day, name }: (typeof FIXES)[number]): Shape[] {
  const [x, previousY] = projectPoint(PLOT, day, Math.log10(DAILY_MISMATCH_PERCENTS[day - 2] ?? 1));
  const [, y] = projectPoint(PLOT, day, Math.log10(DAILY_MISMATCH_PERCENTS[day - 1] ?? 1));
  return [
    drawArrow(
      [
        [x - 19, previousY],
        [x, previousY],
        [x, y - 7],
      ],
      { strokeWidth: 1 },
    ),
    drawText(`fix\n${name}`, [x + 7, previousY + 9]),
  ];
}

function drawComparison(): Shape[] {
  return [
    drawRectangle({ x: 178, y: 12, width: 168, height: 62 }, { fill: 'panel' }),
    drawText('read', [184, 43]),
    drawArrow(
      [
        [214, 43],
        [221, 43],
        [221, 27],
        [235, 27],
      ],
      { strokeWidth: 1 },
    ),
    drawArrow(
      [
        [221, 43],
        [221, 59],
        [235, 59],
      ],
      { stroke: 'subject', strokeWidth: 1 },
    ),
    drawBox('old', { x: 237, y: 18, width: 32, height: 18 }, { strokeWidth: 1 }),
    drawBox('new', { x: 237, y: 50, width: 32, height: 18 }, { stroke: 'subject', strokeWidth: 1 }),
    drawArrow(
      [
        [269, 27],
        [308, 27],
      ],
      { strokeWidth: 1 },
    ),
    drawText('user', [313, 27]),
    drawArrow(
      [
        [283, 27],
        [283, 43],
        [318, 43],
        [318, 50],
      ],
      { stroke: 'subject', strokeWidth: 1 },
    ),
    drawArrow(
      [
        [269, 59],
        [295, 59],
      ],
      { stroke: 'subject', strokeWidth: 1 },
    ),
    drawBox('same?', { x: 297, y: 51, width: 42, height: 17 }, { fill: 'subject' }),
  ];
}

function drawDiagram(): Shape[] {
  const [, gateY] = projectPoint(PLOT, 0, Math.log10(GATE_PERCENT));
  return [
    drawText('mismatches (example)', [14, 19], { isBold: true }),
    drawRectangle(
      { x: 52, y: gateY, width: 290, height: 206 - gateY },
      { fill: 'safe', fillOpacity: 0.12, cornerRadius: 0 },
    ),
    drawAxes(
      PLOT,
      [
        [1, 'day 1'],
        [3, '3'],
        [6, '6'],
        [9, '9'],
        [11, '11'],
      ],
      [
        [0, '1%'],
        [-1, '0.1%'],
        [-2, '0.01%'],
      ],
    ),
    drawPath(`M 52 ${gateY} H 342`, { stroke: 'subject' }),
    drawText('gate', [46, gateY + 14], { color: 'subject', anchor: 'end', isBold: true }),
    ...DAILY_MISMATCH_PERCENTS.map(drawDay),
    ...FIXES.flatMap(drawFixLabel),
    ...drawComparison(),
  ];
}

const plate: PlateSource = {
  id: 74,
  title: 'Shadow reads earn the switch',
  body: [
    'Before trusting a new store, ask it the questions that the old one is answering. Return the old result, fetch the new one in the background and count the disagreements. Nobody is served the new answer while you learn how far the data has diverged.',
    'Mismatches come in families, so the rate falls in steps. In the plotted example, correcting the sort order takes it from 3% to 0.4%; repairing time zones and then missed deletions brings it to 0.004%. The gate asks for three full days below 0.01%. A little residue is normal, since a write can land between the two reads; compare those keys again and investigate any that still differ. Agreement covers only the rows people requested, so dormant records need a separate scan.',
  ].join('\n\n'),
  checks: [
    'Corrupt a test row and see the comparison report it.',
    'Count failed and timed-out shadow reads separately from matches.',
    'Log the key and field name of a mismatch without its personal data.',
  ],
  altText:
    'A mismatch rate on a logarithmic scale falls with three fixes and stays under a 0.01% gate for three days, beside a sketch of one read sent to both stores.',
  drawDiagram,
};

export default plate;
