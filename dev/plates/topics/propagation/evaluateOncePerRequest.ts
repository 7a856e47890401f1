import {
  drawBox,
  drawCheckMark,
  drawCircle,
  drawCrossMark,
  drawLine,
  drawPath,
  drawText,
} from '../../drawing';
import type { Point, Shape } from '../../drawing';
import { drawFlagRead } from '../../icons';
import type { PlateSource } from '../../plateSource';

const STEP_POSITIONS = [104, 204, 296] as const;
const CHANGE_X = 154;
const TRACK_START_X = 50;
const TRACK_END_X = 326;
const TRACK_GAP = 32;
const TRACKS = [
  { name: 'off', steps: ['validate', 'charge', 'reserve'], labelOffset: -15 },
  { name: 'on', steps: ['reserve', 'charge', 'confirm'], labelOffset: 15 },
];

function drawTracks(top: number): Shape[] {
  return TRACKS.flatMap(({ name, steps, labelOffset }, trackIndex) => {
    const y = top + trackIndex * TRACK_GAP;
    return [
      drawText(name, [16, y], { color: 'muted' }),
      drawLine(
        [
          [TRACK_START_X, y],
          [TRACK_END_X, y],
        ],
        { stroke: 'muted', strokeWidth: 1 },
      ),
      ...STEP_POSITIONS.flatMap((x, index) => {
        const step = steps[index] ?? '';
        return [
          drawCircle([x, y], 4, { fill: 'background', stroke: 'muted' }),
          drawText(step, [x, y + labelOffset], {
            anchor: 'middle',
            color: step === 'reserve' ? 'line' : 'muted',
            isBold: step === 'reserve',
          }),
        ];
      }),
    ];
  });
}

function drawRoute(top: number, isReadAtEachStep: boolean): Shape[] {
  const color = isReadAtEachStep ? 'failure' : 'safe';
  const endY = isReadAtEachStep ? top + TRACK_GAP : top;
  const stepPoints = STEP_POSITIONS.map((x): Point => [x, x < CHANGE_X ? top : endY]);
  const reads: Point[] = isReadAtEachStep
    ? stepPoints.map(([x, y]) => [x - 20, y])
    : [[TRACK_START_X + 8, top]];
  const pathData = `M ${TRACK_START_X} ${top} H ${CHANGE_X - 20} C ${CHANGE_X} ${top} ${CHANGE_X} ${endY} ${CHANGE_X + 20} ${endY} H ${TRACK_END_X}`;
  return [
    ...drawTracks(top),
    drawPath(pathData, { stroke: color, strokeWidth: 4 }),
    ...stepPoints.map((point) =>
      drawCircle(point, 5.5, { fill: 'background', stroke: color, strokeWidth: 2.5 }),
    ),
    ...reads.map(drawFlagRead),
    isReadAtEachStep ? drawCrossMark([339, endY]) : drawCheckMark([339, endY]),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawText('read at each step', [16, 19], { isBold: true }),
    drawText('never reserved', [344, 19], { anchor: 'end', color: 'failure' }),
    drawText('read once', [16, 144], { isBold: true }),
    drawLine(
      [
        [CHANGE_X, 34],
        [CHANGE_X, 112],
      ],
      { stroke: 'subject', strokeWidth: 1, isDashed: true },
    ),
    drawLine(
      [
        [CHANGE_X, 136],
        [CHANGE_X, 224],
      ],
      { stroke: 'subject', strokeWidth: 1, isDashed: true },
    ),
    drawBox(
      'flag turns on',
      { x: CHANGE_X - 51, y: 114, width: 102, height: 20 },
      { fill: 'subject', cornerRadius: 10 },
    ),
    drawFlagRead([274, 124]),
    drawText('flag read', [344, 124], { anchor: 'end', color: 'subject' }),
    ...drawRoute(54, true),
    ...drawRoute(176, false),
  ];
}

const plate: PlateSource = {
  id: 55,
  title: 'Evaluate once per request',
  body: [
    'The flag client updates in the background, so two reads a millisecond apart can differ. That matters in a checkout whose old path reserves stock last and whose new path reserves it first. A request that takes its first step on the old path and the rest on the new charges the customer and never reserves anything. It has followed a third path that nobody wrote or tested.',
    'A service handling, say, 500 requests a second of 0.2 seconds each has about 100 in progress whenever the value changes. Protect them by reading the flag as the request begins, storing the answer in the request’s context and using only that. Take related flags from a single snapshot of the rules. A job lasting hours needs a smaller unit: read afresh before each item, so that it can still be stopped but no item is left half done.',
  ].join('\n\n'),
  checks: [
    'Search request logs for the same key evaluated with two values.',
    'Flip the flag repeatedly during a staging load test, then reconcile the records.',
    'Confirm that the stored answer is discarded when the request ends.',
  ],
  altText:
    'Two route maps with off and on tracks: a request that rereads the flag changes track midway and misses both reserve steps, while one that reads once completes the off track.',
  drawDiagram,
};

export default plate;
