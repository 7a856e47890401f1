import {
  drawArrowhead,
  drawBox,
  drawCrossMark,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const BASELINE_Y = 226;
const STEP_WIDTH = 66;
const LEFT_X = 14;
const STORE_HEIGHT = 36;
const STORE_BOTTOM = 186;
/** The share of the data in the new store at each reversible stage. */
const NEW_STORE_LEVELS = [0, 0.5, 1];
const STAGES: { name: string; top: number; color: ColorName }[] = [
  { name: 'old\nonly', top: 66, color: 'safe' },
  { name: 'write\nboth', top: 80, color: 'safe' },
  { name: 'read\nnew', top: 94, color: 'safe' },
  { name: 'stop old\nwrites', top: 172, color: 'failure' },
  { name: 'drop old\ntables', top: 188, color: 'failure' },
];

function drawStage({ name, top, color }: (typeof STAGES)[number], index: number): Shape[] {
  const x = LEFT_X + index * STEP_WIDTH;
  const centerX = x + STEP_WIDTH / 2;
  const previousTop = STAGES[index - 1]?.top ?? top;
  const isReversible = color === 'safe' && index > 0;
  const returnArrow = [
    drawPath(
      `M ${centerX - 6} ${top - 6} C ${centerX - 10} ${top - 44} ${centerX - 48} ${top - 48} ${centerX - 58} ${previousTop - 10}`,
      { stroke: 'safe' },
    ),
    drawArrowhead([centerX - 53, previousTop - 18], [centerX - 60, previousTop - 5], 'safe'),
  ];
  return [
    drawRectangle(
      { x: x + 0.5, y: top, width: STEP_WIDTH - 1, height: BASELINE_Y - top },
      { fill: 'panel', cornerRadius: 0 },
    ),
    drawPath(`M ${x} ${previousTop} V ${top} h ${STEP_WIDTH}`, { stroke: color, strokeWidth: 2.5 }),
    drawText(name, [centerX, top + 20], { anchor: 'middle' }),
    ...(isReversible ? returnArrow : []),
  ];
}

function drawStore(x: number, name: string, level: number, color: ColorName): Shape[] {
  const bounds = { x: x - 10, y: STORE_BOTTOM - STORE_HEIGHT, width: 20, height: STORE_HEIGHT };
  const filledHeight = level * STORE_HEIGHT;
  return [
    drawText(name, [x, bounds.y - 9], { color, anchor: 'middle' }),
    drawRectangle(
      { ...bounds, y: STORE_BOTTOM - filledHeight, height: filledHeight },
      { fill: color, cornerRadius: 2 },
    ),
    drawRectangle(bounds, { stroke: color, strokeWidth: 1, cornerRadius: 2 }),
  ];
}

function drawDiagram(): Shape[] {
  const stores = NEW_STORE_LEVELS.flatMap((level, index) => {
    const centerX = LEFT_X + (index + 0.5) * STEP_WIDTH;
    return [
      ...drawStore(centerX - 14, 'old', 1, 'safe'),
      ...drawStore(centerX + 14, 'new', level, 'muted'),
    ];
  });
  const edgeX = LEFT_X + 3 * STEP_WIDTH;
  return [
    ...STAGES.flatMap(drawStage),
    ...stores,
    drawText('one edit goes back', [40, 24], { color: 'safe' }),
    drawPath(`M ${edgeX} 94 V 16`, { stroke: 'subject', strokeWidth: 2 }),
    drawBox(
      'point of\nno return',
      { x: edgeX, y: 16, width: 78, height: 36 },
      { fill: 'subject', isBold: true, cornerRadius: 0 },
    ),
    drawPath('M 250 166 C 250 140 244 126 233 118', { stroke: 'failure', isDashed: true }),
    drawCrossMark([225, 112]),
    drawText('off now\nserves\nstale data', [264, 118], { color: 'failure' }),
    drawBox('old store is current', { x: 24, y: 196, width: 178, height: 20 }, { fill: 'safe' }),
  ];
}

const plate: PlateSource = {
  id: 76,
  title: 'The point of no return',
  body: [
    'A migration flag looks equally reversible at every stage: the control still has an off position. What changes is whether the old store behind that position is up to date. While both stores receive every write, going back costs one edit.',
    'The point of no return comes earlier than most plans say. Dropping the old tables feels like the dangerous moment, but they started to go stale when writes to them stopped. In a shop that takes, say, 500 orders an hour, switching back six hours later hides 3,000 of them, and new writes then split the history across both stores. From there, returning is a second migration that needs its own code. Give the step that ends old writes a separate approval, and once it is taken, remove the off position so that nobody reaches for it during an incident.',
  ].join('\n\n'),
  checks: [
    'Name the first irreversible step in the rollout plan.',
    'Rehearse a return from the stage just before it.',
    'Time a restore of the final backup, plus the replay of later writes.',
  ],
  altText:
    'Migration stages descend as shallow steps that can be climbed back with the flag, then drop over a cliff where writes to the old store stop.',
  drawDiagram,
};

export default plate;
