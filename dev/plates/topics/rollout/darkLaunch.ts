import {
  drawArrow,
  drawBox,
  drawCircle,
  drawCrossMark,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { Shape } from '../../drawing';
import { drawDeleteIcon } from '../../icons';
import type { PlateSource } from '../../plateSource';

const LIVE_Y = 64;
const MIRROR_Y = 146;
const SPLIT_X = 96;

function drawDiagram(): Shape[] {
  return [
    drawRectangle(
      { x: 12, y: 104, width: 334, height: 124 },
      { fill: 'panel', fillOpacity: 0.7, cornerRadius: 8 },
    ),
    drawText('unseen\nby users', [22, 208], { color: 'muted' }),
    drawRectangle({ x: 22, y: 22, width: 34, height: 56 }, { cornerRadius: 6 }),
    drawPath('M 34 71 h 10'),
    drawText('user', [39, 90], { anchor: 'middle' }),
    drawArrow(
      [
        [56, LIVE_Y],
        [156, LIVE_Y],
      ],
      { strokeWidth: 2 },
    ),
    drawText('request', [104, LIVE_Y - 12], { anchor: 'middle' }),
    drawBox(
      'current\nservice',
      { x: 158, y: 44, width: 84, height: 40 },
      { stroke: 'safe', fill: 'panel' },
    ),
    drawArrow(
      [
        [242, LIVE_Y],
        [266, LIVE_Y],
        [266, 30],
        [59, 30],
      ],
      { stroke: 'safe', strokeWidth: 2 },
    ),
    drawText('response\nserved', [276, 47], { color: 'safe' }),
    drawArrow(
      [
        [SPLIT_X, LIVE_Y],
        [SPLIT_X, MIRROR_Y],
        [156, MIRROR_Y],
      ],
      { stroke: 'subject', isDashed: true, strokeWidth: 2 },
    ),
    drawCircle([SPLIT_X, LIVE_Y], 4.5, { fill: 'subject' }),
    drawText('copy', [SPLIT_X - 8, 126], { color: 'subject', anchor: 'end' }),
    drawBox(
      'new\nservice',
      { x: 158, y: 126, width: 84, height: 40 },
      { fill: 'subject', isBold: true },
    ),
    drawArrow(
      [
        [242, MIRROR_Y],
        [292, MIRROR_Y],
      ],
      { stroke: 'subject', isDashed: true, strokeWidth: 2 },
    ),
    drawDeleteIcon([306, MIRROR_Y], 'subject'),
    drawText('discarded', [306, 125], { color: 'subject', anchor: 'middle' }),
    drawArrow([
      [172, 166],
      [172, 178],
      [146, 178],
      [146, 192],
    ]),
    drawText('timings,\nerrors kept', [146, 208], { anchor: 'middle' }),
    drawPath('M 228 166 v 12 h 34 v 3', { stroke: 'failure' }),
    drawCrossMark([262, 189]),
    drawText('writes, mail\nblocked', [262, 210], { color: 'failure', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 7,
  title: 'Dark launch',
  body: [
    'In a dark launch, real requests are copied to the new implementation and its answers are thrown away. Users go on receiving the current response, and the replacement meets production volume and inputs that no test author imagined. The flag controls what share of traffic is copied.',
    'Discarding a response does not undo the work behind it. A mirrored order can still charge a card or send a second receipt, so outbound effects must be stubbed. Shared resources are the other trap: mirror every search into a service that reads the same database just as often, and search load on that database doubles. Send copies from a bounded background queue, and drop them when it fills, so that no live request ever waits for one.',
  ].join('\n\n'),
  checks: [
    'Stall the new service and watch that live latency stays level.',
    'Deny the mirror credentials for payments, mail and live writes.',
    'Start with a small share and track load on shared stores.',
  ],
  altText:
    'A request is answered by the current service while a copy goes to the new service, whose timings are recorded, side effects blocked and response discarded.',
  drawDiagram,
};

export default plate;
