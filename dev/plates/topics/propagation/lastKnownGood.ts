import { drawArrowhead, drawCrossMark, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import { drawDatabase, drawStatusBadge } from '../../icons';
import type { PlateSource } from '../../plateSource';

const SOURCES = [
  { name: 'network', age: 'fresh', color: 'failure', outcome: 'timed out' },
  { name: 'memory', age: 'secs old', color: 'failure', outcome: 'restarted' },
  { name: 'disk', age: 'mins old', color: 'safe', outcome: 'valid' },
  { name: 'defaults', age: 'from build', color: 'muted', outcome: 'not needed' },
] as const;
const SERVED_INDEX = 2;
const STEP_WIDTH = 79;
const STEP_PITCH = 83;
const STEP_DROP = 34;
const BASELINE_Y = 206;

function getStepTopCenter(index: number): Point {
  return [15 + STEP_WIDTH / 2 + index * STEP_PITCH, 58 + index * STEP_DROP];
}

function drawFallbackArrow([x, y]: Point): Shape[] {
  const control: Point = [x + 66, y - 50];
  const tip: Point = [x + STEP_PITCH - 5, y + STEP_DROP - 25];
  return [
    drawPath(`M ${x + 10} ${y - 19} Q ${control.join(' ')} ${tip.join(' ')}`, {
      stroke: 'subject',
    }),
    drawArrowhead(control, tip, 'subject'),
  ];
}

function drawSource(
  { name, age, color, outcome }: (typeof SOURCES)[number],
  index: number,
): Shape[] {
  const [x, y] = getStepTopCenter(index);
  const isServed = index === SERVED_INDEX;
  const failureShapes = [drawCrossMark([x, y - 12]), ...drawFallbackArrow([x, y])];
  return [
    drawRectangle(
      { x: x - STEP_WIDTH / 2, y, width: STEP_WIDTH, height: BASELINE_Y - y },
      { fill: isServed ? 'safe' : 'panel', stroke: color, isDashed: index > SERVED_INDEX },
    ),
    drawText(name, [x, y + 15], {
      anchor: 'middle',
      isBold: true,
      fontSize: 13,
      color: isServed ? 'background' : 'line',
    }),
    drawText(outcome, [x, y + 32], { anchor: 'middle', color: isServed ? 'background' : color }),
    drawText(age, [x, BASELINE_Y + 15], { anchor: 'middle', color: 'muted' }),
    ...(index < SERVED_INDEX ? failureShapes : []),
  ];
}

function drawSourceIcons(): Shape[] {
  const [networkX] = getStepTopCenter(0);
  const [memoryX] = getStepTopCenter(1);
  const [diskX] = getStepTopCenter(2);
  const chipPins = [-12, -4, 4, 12].map((offset) =>
    drawPath(`M ${memoryX + offset} 167 v -5 m 0 27 v 5`, { stroke: 'muted' }),
  );
  return [
    drawPath(`M ${networkX - 14} 191 a 9 9 0 0 1 -1 -18 a 14 14 0 0 1 27 -2 a 10 10 0 0 1 2 20 Z`, {
      stroke: 'muted',
    }),
    drawRectangle({ x: memoryX - 19, y: 167, width: 38, height: 22 }, { stroke: 'muted' }),
    ...chipPins,
    drawDatabase(
      [diskX, 184],
      { width: 30, height: 16, segmentCount: 1 },
      { stroke: 'background' },
    ),
  ];
}

function drawDiagram(): Shape[] {
  const [x, y] = getStepTopCenter(SERVED_INDEX);
  return [
    ...SOURCES.flatMap(drawSource),
    ...drawSourceIcons(),
    drawStatusBadge([x, y - 12], 10, true),
    drawText('served: the\nkill switch\nstill holds', [x + 24, y - 28], { color: 'safe' }),
    drawText('use the first source\nwith valid rules', [342, 28], { anchor: 'end', isBold: true }),
  ];
}

const plate: PlateSource = {
  id: 58,
  title: 'Fall back to the last known good',
  body: [
    'If fresh rules cannot be fetched, the ones you had a minute ago are nearly always closer to your intent than defaults chosen on the day the code was written. A resilient client therefore steps down through its sources: the network, the copy in memory, a snapshot on disk, and only then the defaults. The disk earns its place when a process restarts during the outage. Without it, a kill switch thrown this morning is forgotten.',
    'The word “good” needs enforcing. An empty or truncated response delivered with a success status must never replace a working snapshot. Parse and validate each download, write it to a temporary file, then rename that over the old one so a crash cannot leave half of each. A fallback that works well also hides the outage, so report which source is in use and how old it is.',
  ].join('\n\n'),
  checks: [
    'Block the flag service, restart an instance and compare its values with a peer’s.',
    'Serve an empty rules file to a test client, which should reject it.',
    'Replace the container and look for the snapshot afterwards.',
  ],
  altText:
    'A staircase descends from network to memory, disk and defaults; the lookup bounces off a timed-out network and empty memory and lands on a valid disk snapshot.',
  drawDiagram,
};

export default plate;
