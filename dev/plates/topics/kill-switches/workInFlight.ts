import { drawBox, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import { drawFlagRead } from '../../icons';
import type { PlateSource } from '../../plateSource';

const JOB_X = 102;
const BATCH_WIDTH = 30;
const BATCH_COUNT = 8;
const SWITCH_X = JOB_X + 2.5 * BATCH_WIDTH;
const BAR_HEIGHT = 16;

function drawWork(startX: number, endX: number, y: number): Shape[] {
  const drawSpan = (left: number, right: number, fill: ColorName): Shape[] =>
    right > left
      ? [
          drawRectangle(
            { x: left, y: y - BAR_HEIGHT / 2, width: right - left, height: BAR_HEIGHT },
            { fill, cornerRadius: 1 },
          ),
        ]
      : [];
  return [
    ...drawSpan(startX, Math.min(endX, SWITCH_X), 'muted'),
    ...drawSpan(Math.max(startX, SWITCH_X), endX, 'failure'),
  ];
}

function drawBatches(batchCount: number, y: number): Shape[] {
  return Array.from({ length: batchCount }, (_, index) => JOB_X + index * BATCH_WIDTH).flatMap(
    (x) => drawWork(x, x + BATCH_WIDTH - 2, y),
  );
}

function drawDiagram(): Shape[] {
  const completedBatchCount = Math.ceil((SWITCH_X - JOB_X) / BATCH_WIDTH);
  return [
    drawRectangle(
      { x: SWITCH_X, y: 34, width: 346 - SWITCH_X, height: 170 },
      { fill: 'panel', fillOpacity: 0.6, cornerRadius: 0 },
    ),
    drawText('request', [14, 54]),
    ...drawWork(156, 192, 54),
    drawFlagRead([156, 54]),
    drawText('finishes', [202, 54], { color: 'muted' }),
    drawText('queued task', [14, 96]),
    drawPath('M 124 96 Q 182 62 238 94', { stroke: 'muted', isDashed: true }),
    drawFlagRead([124, 96]),
    ...drawWork(240, 270, 96),
    drawText('runs late', [278, 96], { color: 'failure' }),
    drawText('job, one\ncheck', [14, 136]),
    ...drawBatches(BATCH_COUNT, 136),
    drawFlagRead([JOB_X, 136]),
    drawText('55,000 more sent', [340, 155], { color: 'failure', anchor: 'end' }),
    drawText('job, check\nper batch', [14, 182]),
    ...drawBatches(completedBatchCount, 182),
    ...Array.from({ length: completedBatchCount + 1 }, (_, index) =>
      drawFlagRead([JOB_X + index * BATCH_WIDTH, 182]),
    ),
    drawText('only 5,000 more', [206, 182], { color: 'safe' }),
    drawPath(`M ${SWITCH_X} 32 V 204`, { strokeWidth: 2 }),
    drawBox(
      'switch off',
      { x: SWITCH_X - 42, y: 12, width: 84, height: 20 },
      { fill: 'line', cornerRadius: 10, isBold: true },
    ),
    drawFlagRead([20, 221]),
    drawText('reads the switch', [32, 221], { color: 'subject' }),
    drawRectangle(
      { x: SWITCH_X, y: 216, width: 10, height: 10 },
      { fill: 'failure', cornerRadius: 1 },
    ),
    drawText('work done after off', [SWITCH_X + 16, 221], { color: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 27,
  title: 'Work in flight',
  body: [
    'A switch takes effect only where the code looks at it. Anything already past that point carries on: a request for a moment, a bulk job for hours. Queued tasks and scheduled retries may even start afterwards, if the decision was made when they were created.',
    'Think of a mailing to 80,000 addresses, with the switch thrown after 25,000. Checked once at the start, it sends the other 55,000 regardless. Checked before each batch of 10,000, it finishes the current batch and halts at 30,000. Smaller batches stop sooner, but put the checks only where the data is consistent; quitting between a debit and its credit is worse than finishing. Save a cursor at each boundary so that the job can resume without repeating itself.',
  ].join('\n\n'),
  checks: [
    'Flip the switch partway through your longest job and count what follows.',
    'Read the switch when a task runs, including on each retry.',
    'Decide whether stopped tasks are held or discarded.',
  ],
  altText:
    'A request, a queued task and two batch jobs cross the moment of a switch; the job that checks once keeps sending, and the one that checks each batch stops.',
  drawDiagram,
};

export default plate;
