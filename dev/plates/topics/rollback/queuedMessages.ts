import {
  drawArrow,
  drawBox,
  drawCheckMark,
  drawCircle,
  drawCrossMark,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import { drawDiamond } from '../../icons';
import type { PlateSource } from '../../plateSource';

const UPPER_Y = 48;
const LOWER_Y = 112;
const OLD_FORMAT_POINTS: Point[] = [
  [124, UPPER_Y],
  [156, UPPER_Y],
  [188, UPPER_Y],
];
const NEW_FORMAT_POINTS: Point[] = [
  [236, UPPER_Y],
  [270, UPPER_Y],
  [303, 51],
  [322, 80],
  [303, 109],
  [270, LOWER_Y],
  [236, LOWER_Y],
  [202, LOWER_Y],
  [168, LOWER_Y],
];

function drawOldMessage(center: Point): Shape[] {
  return [
    drawCircle(center, 11, { fill: 'muted' }),
    drawText('v1', center, { color: 'background', anchor: 'middle' }),
  ];
}

function drawNewMessage(center: Point): Shape[] {
  return [
    drawDiamond(center, 14, { fill: 'subject' }),
    drawText('v2', center, { color: 'background', anchor: 'middle' }),
  ];
}

function drawConsumer(x: number, strategy: string, outcome: string, color: ColorName): Shape[] {
  return [
    drawRectangle({ x, y: 172, width: 156, height: 52 }, { fill: 'panel', stroke: color }),
    drawText(strategy, [x + 78, 188], { anchor: 'middle' }),
    color === 'safe' ? drawCheckMark([x + 26, 208]) : drawCrossMark([x + 26, 208]),
    drawText(outcome, [x + 40, 208], { color, isBold: true }),
  ];
}

function drawDiagram(): Shape[] {
  const centerLine = `M 104 ${UPPER_Y} H 290 a 32 32 0 0 1 0 64 H 156`;
  return [
    drawPath(centerLine, { stroke: 'muted', strokeWidth: 36 }),
    drawPath(centerLine, { stroke: 'panel', strokeWidth: 33 }),
    drawBox(
      'producer',
      { x: 14, y: 27, width: 90, height: 42 },
      { fill: 'background', stroke: 'line' },
    ),
    ...OLD_FORMAT_POINTS.flatMap(drawOldMessage),
    ...NEW_FORMAT_POINTS.flatMap(drawNewMessage),
    drawPath('M 210 26 V 68', { strokeWidth: 2 }),
    drawText('flag turned off', [210, 16], { isBold: true, anchor: 'middle' }),
    drawText('10 min of v2 still queued', [290, 80], { color: 'subject', anchor: 'end' }),
    drawArrow(
      [
        [138, LOWER_Y],
        [92, LOWER_Y],
        [92, 169],
      ],
      { stroke: 'subject' },
    ),
    drawArrow(
      [
        [92, 148],
        [266, 148],
        [266, 169],
      ],
      { stroke: 'subject' },
    ),
    drawCircle([92, 148], 3, { fill: 'subject' }),
    drawText('two kinds\nof reader', [14, 148], { color: 'muted' }),
    ...drawConsumer(14, 'asks the flag', 'rejects v2', 'failure'),
    ...drawConsumer(188, 'asks the message', 'reads both', 'safe'),
  ];
}

const plate: PlateSource = {
  id: 78,
  title: 'Messages outlive the flag',
  body: [
    'A queue separates the time a message is written from the time it is read. If producer and consumer both consult the flag to pick a format, they consult it at different moments, and any change strands whatever was waiting in between.',
    'If 12,000 events are waiting and they drain at 20 a second, the new format keeps arriving for ten minutes after the rollback. A consumer that has obediently returned to the old parser rejects all of it, and on an ordered partition one rejected event can block the rest. Put the version inside the message and let the flag govern only the producer. Release readers for both formats before enabling it, and keep them for as long as a retry, a dead-letter queue or a replay could deliver either.',
  ].join('\n\n'),
  checks: [
    'Give the current consumer build a test queue with both formats interleaved.',
    'Look up the longest retention among topics, retries and archives.',
    'Confirm that an unknown version is set aside and reported.',
  ],
  altText:
    'A producer has returned to version 1, but version 2 messages remain in the queue; a consumer that follows the flag rejects them and one that reads their version accepts them.',
  drawDiagram,
};

export default plate;
