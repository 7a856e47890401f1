import {
  drawArrow,
  drawArrowhead,
  drawBox,
  drawPath,
  drawPolygon,
  drawRectangle,
  drawText,
  getPolarPoint,
} from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import { drawDatabase } from '../../icons';
import type { PlateSource } from '../../plateSource';

function drawStore([x, y]: Point, name: string, value: string, color: ColorName): Shape[] {
  return [
    drawDatabase(
      [x, y + 1],
      { width: 60, height: 42, segmentCount: 1 },
      { fill: 'panel', stroke: color },
    ),
    drawText(name, [x, y - 2], { color: 'muted', anchor: 'middle' }),
    drawText(value, [x, y + 14], { color, fontSize: 13, isBold: true, anchor: 'middle' }),
  ];
}

function drawCrashMark(center: Point): Shape {
  const points = Array.from({ length: 16 }, (_, index) =>
    getPolarPoint(center, index % 2 === 0 ? 14 : 7, index * 22.5),
  );
  return drawPolygon(points, { fill: 'failure' });
}

function drawDiagram(): Shape[] {
  return [
    drawText('two separate writes', [16, 19], { isBold: true }),
    ...drawStore([54, 66], 'old DB', 'Leeds', 'line'),
    drawBox('app', { x: 146, y: 52, width: 48, height: 28 }, { fill: 'subject' }),
    drawArrow([
      [144, 66],
      [87, 66],
    ]),
    drawText('first', [116, 54], { anchor: 'middle' }),
    drawPath('M 196 66 H 214'),
    drawCrashMark([228, 66]),
    drawText('crash', [228, 41], { color: 'failure', anchor: 'middle' }),
    drawArrow(
      [
        [246, 66],
        [277, 66],
      ],
      { stroke: 'failure', isDashed: true },
    ),
    drawText('never sent', [232, 92], { color: 'failure', anchor: 'middle' }),
    ...drawStore([310, 66], 'new DB', 'Bath', 'failure'),
    drawPath('M 16 110 H 342', { stroke: 'muted', strokeWidth: 1 }),
    drawText('one transaction, then a relay', [16, 127], { isBold: true }),
    drawRectangle(
      { x: 16, y: 142, width: 160, height: 82 },
      { stroke: 'subject', isDashed: true, cornerRadius: 8 },
    ),
    ...drawStore([54, 182], 'old DB', 'Leeds', 'line'),
    drawText('+', [95, 184], { color: 'subject', fontSize: 15, anchor: 'middle' }),
    drawText('outbox', [137, 159], { color: 'subject', anchor: 'middle' }),
    drawBox('Leeds', { x: 106, y: 171, width: 62, height: 24 }, { fill: 'subject' }),
    drawPath('M 110 200 h 54 M 114 205 h 46', { stroke: 'subject' }),
    drawPath('M 170 183 H 211', { stroke: 'safe' }),
    drawPath('M 237 174 A 13 13 0 1 0 238 191', { stroke: 'safe', strokeWidth: 2 }),
    drawArrowhead([234, 170], [241, 179], 'safe'),
    drawArrow(
      [
        [247, 183],
        [277, 183],
      ],
      { stroke: 'safe' },
    ),
    drawText('retry until\naccepted', [227, 213], { color: 'safe', anchor: 'middle' }),
    ...drawStore([310, 182], 'new DB', 'Leeds', 'safe'),
  ];
}

const plate: PlateSource = {
  id: 73,
  title: 'The gap between two writes',
  body: [
    'Writing to an old store and a new one looks like a single action, but no transaction spans them. A crash or timeout after the first write leaves two answers to one question, and nothing notices until the read flag moves. Concurrent updates can also reach the stores in different orders without any error at all.',
    'A customer moves from Bath to Leeds; the old store commits, the process dies, and the new store goes on saying Bath. Lose one write in 10,000, and two million daily writes would leave 200 such gaps a day. Make one store authoritative and save the change to an outbox table in the same transaction. A relay resends each entry until the second store accepts it. The copy may lag or arrive twice, so apply it only when its version is newer.',
  ].join('\n\n'),
  checks: [
    'Kill a test process between the writes and compare the stores afterwards.',
    'Alert on the age of the oldest undelivered outbox entry.',
    'Send deletions through the same route as updates.',
  ],
  altText:
    'A crash between two direct writes leaves one store saying Leeds and the other Bath, while an outbox and a retrying relay bring both to Leeds.',
  drawDiagram,
};

export default plate;
