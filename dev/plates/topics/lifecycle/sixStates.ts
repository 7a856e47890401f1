import { drawArrow, drawBox, drawPath, drawText } from '../../drawing';
import type { ColorName, Point, Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const STATE_HEIGHT = 24;
const STATES: { name: string; center: Point; width: number; style: ShapeStyle }[] = [
  { name: 'Proposed', center: [50, 26], width: 72, style: { stroke: 'line', fill: 'panel' } },
  { name: 'Rolling out', center: [184, 26], width: 92, style: { fill: 'subject' } },
  { name: 'Fully off', center: [54, 100], width: 80, style: { fill: 'line' } },
  { name: 'Fully on', center: [306, 100], width: 76, style: { fill: 'line' } },
  { name: 'Cleanup pending', center: [184, 156], width: 118, style: { fill: 'subject' } },
  { name: 'Removed', center: [184, 216], width: 118, style: { fill: 'safe' } },
];
const TRANSITIONS: { label: string; points: Point[]; labelPoint: Point; color: ColorName }[] = [
  {
    label: '1–99%',
    points: [
      [88, 26],
      [135, 26],
    ],
    labelPoint: [111, 15],
    color: 'line',
  },
  {
    label: 'by\nhand',
    points: [
      [26, 40],
      [26, 85],
    ],
    labelPoint: [46, 62],
    color: 'line',
  },
  {
    label: '0%',
    points: [
      [152, 40],
      [84, 85],
    ],
    labelPoint: [106, 56],
    color: 'line',
  },
  {
    label: '100%',
    points: [
      [216, 40],
      [284, 85],
    ],
    labelPoint: [269, 56],
    color: 'line',
  },
  {
    label: 'permanent\nstate\ndecided',
    points: [
      [54, 114],
      [54, 156],
      [122, 156],
    ],
    labelPoint: [66, 182],
    color: 'line',
  },
  {
    label: 'permanent\nstate\ndecided',
    points: [
      [306, 114],
      [306, 156],
      [246, 156],
    ],
    labelPoint: [296, 182],
    color: 'line',
  },
  {
    label: 'Cleanup\ndone',
    points: [
      [176, 170],
      [176, 201],
    ],
    labelPoint: [146, 186],
    color: 'safe',
  },
  {
    label: 'restore',
    points: [
      [192, 202],
      [192, 171],
    ],
    labelPoint: [222, 186],
    color: 'muted',
  },
];

function drawRollbackTransitions(): Shape[] {
  const style: ShapeStyle = { stroke: 'failure', isDashed: true };
  return [
    drawPath('M 97 100 H 136 M 265 100 H 232 M 184 141 V 112', style),
    drawBox(
      'back to 1–99%',
      { x: 137, y: 89, width: 94, height: 22 },
      { fill: 'background', color: 'failure' },
    ),
    drawArrow(
      [
        [184, 88],
        [184, 41],
      ],
      style,
    ),
  ];
}

function drawDiagram(): Shape[] {
  const states = STATES.map(({ name, center: [x, y], width, style }) =>
    drawBox(
      name,
      { x: x - width / 2, y: y - STATE_HEIGHT / 2, width, height: STATE_HEIGHT },
      { ...style, cornerRadius: STATE_HEIGHT / 2, isBold: true },
    ),
  );
  const transitions = TRANSITIONS.flatMap(({ label, points, labelPoint, color }) => [
    drawArrow(points, { stroke: color }),
    drawText(label, labelPoint, { anchor: 'middle', color }),
  ]);
  return [...states, ...transitions, ...drawRollbackTransitions()];
}

const plate: PlateSource = {
  id: 91,
  title: 'The six states',
  body: [
    'FlagDocket works out a flag’s state from what you record. A new flag at 0% is Proposed, and any rollout from 1% to 99% makes it Rolling out. Reaching 100%, or falling back to 0%, gives Fully on or Fully off. From either of those, a decided permanent state moves it to Cleanup pending, immediately if you had decided beforehand. Returning to a partial rollout reopens it as Rolling out.',
    'Three moves are made by hand. A proposal that was abandoned can be marked Fully off, so that its code still reaches cleanup. Removed is entered only from Cleanup pending, by recording a Cleanup done decision, and makes the record read-only. Restoring it leads back to Cleanup pending, and a second removal takes a fresh decision. The calendar moves nothing: a flag that expires at 30% is still Rolling out the next morning.',
  ].join('\n\n'),
  checks: [
    'Read the live percentage before recording a flag as Fully on.',
    'Look for targeting overrides that keep a Fully off flag on for somebody.',
    'Record Cleanup done only after the removal has been deployed.',
  ],
  altText:
    'A state machine leads from Proposed through Rolling out to Fully on or Fully off, then Cleanup pending and Removed, with routes back for a partial rollout and for a restore.',
  drawDiagram,
};

export default plate;
