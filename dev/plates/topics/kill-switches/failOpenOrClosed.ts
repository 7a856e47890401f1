import {
  drawArrow,
  drawBox,
  drawCircle,
  drawCrossMark,
  drawLine,
  drawPath,
  drawRectangle,
  drawText,
  getPolarPoint,
} from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const HARMFUL_INDICES = [2, 7, 9];
const REQUEST_COUNT = 12;
const LANE_Y = 164;
const BARRIER_LENGTH = 58;

function drawBarrier(pivot: Point, degrees: number): Shape[] {
  const stripes = [0.2, 0.5, 0.8].map((fraction) =>
    drawCircle(getPolarPoint(pivot, BARRIER_LENGTH * (fraction + 0.08), degrees), 1.6, {
      fill: 'background',
    }),
  );
  return [
    drawLine([pivot, getPolarPoint(pivot, BARRIER_LENGTH, degrees)], {
      stroke: 'subject',
      strokeWidth: 7,
    }),
    ...stripes,
    drawCircle(pivot, 6, { fill: 'background', stroke: 'subject', strokeWidth: 2.5 }),
  ];
}

function drawRequestLane(left: number, getPosition: (index: number) => Point): Shape[] {
  const requests = Array.from({ length: REQUEST_COUNT }, (_, index) =>
    HARMFUL_INDICES.includes(index)
      ? drawCrossMark(getPosition(index))
      : drawCircle(getPosition(index), 4, { fill: 'safe' }),
  );
  return [
    drawRectangle(
      { x: left, y: LANE_Y - 22, width: 154, height: 44 },
      { fill: 'panel', cornerRadius: 0 },
    ),
    drawPath(`M ${left} ${LANE_Y - 22} h 154 m 0 44 h -154`, { stroke: 'muted', strokeWidth: 1 }),
    ...requests,
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawBox(
      'switch unreadable',
      { x: 112, y: 14, width: 134, height: 26 },
      { stroke: 'failure', fill: 'panel', isDashed: true },
    ),
    drawArrow([
      [179, 40],
      [179, 54],
      [91, 54],
      [91, 72],
    ]),
    drawArrow([
      [179, 54],
      [267, 54],
      [267, 72],
    ]),
    drawText('fail open', [91, 86], { anchor: 'middle', fontSize: 13, isBold: true }),
    drawText('fail closed', [267, 86], { anchor: 'middle', fontSize: 13, isBold: true }),
    drawCircle([18, 22], 4, { fill: 'safe' }),
    drawText('good', [28, 22], { color: 'muted' }),
    drawCrossMark([18, 38]),
    drawText('harmful', [28, 38], { color: 'muted' }),
    ...drawRequestLane(14, (index) => [24 + index * 10.5, LANE_Y + (index % 2 === 0 ? -9 : 9)]),
    drawArrow([
      [148, LANE_Y],
      [164, LANE_Y],
    ]),
    ...drawBarrier([84, 131], 72),
    ...drawRequestLane(190, (index) => [
      214 + Math.floor(index / 3) * 13,
      LANE_Y + ((index % 3) - 1) * 13,
    ]),
    ...drawBarrier([268, 131], 180),
    drawText('harm gets through', [91, 204], { color: 'failure', anchor: 'middle' }),
    drawText('suits search', [91, 220], { color: 'muted', anchor: 'middle' }),
    drawText('good work is refused', [267, 204], { color: 'failure', anchor: 'middle' }),
    drawText('suits payouts', [267, 220], { color: 'muted', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 22,
  title: 'Fail open or fail closed',
  body: [
    'When a switch cannot be read and no saved value exists, the code must still choose. Failing open lets the work proceed; failing closed refuses it. An open circuit breaker blocks calls, though, so the words get confused: write down the behaviour itself.',
    'Neither is safe in general. In a ten-minute outage at an assumed 60 requests a minute, one choice admits 600 requests that you could not have stopped and the other turns 600 away. For product search, refusal is the greater harm. For automatic payouts, a delay can be made up and a wrong transfer perhaps cannot. Decide per switch by asking which mistake can be repaired, and beware of one shared error handler that returns the same answer for them all.',
  ].join('\n\n'),
  checks: [
    'Start an instance with no saved values and no route to the flag service.',
    'Put a short timeout on the lookup, so that a hang becomes a decision.',
    'Tell whoever is responding when defaults are being served.',
  ],
  altText:
    'One flag outage leads to two gates: an open one passes good and harmful requests alike, and a closed one holds them all back.',
  drawDiagram,
};

export default plate;
