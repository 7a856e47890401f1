import { drawArrow, drawBox, drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const INSTANCE_COUNT = 5;
const STAGE_WIDTH = 84;
const STAGES = [
  { name: 'remove\nthe code', readerCount: 5, note: 'all\nread it' },
  { name: 'release', readerCount: 2, note: 'some\nread it' },
  { name: 'wait', readerCount: 1, note: 'one old\nworker' },
  { name: 'archive', readerCount: 0, note: 'nobody\nreads it' },
];

function drawInstance(stageX: number, index: number, isReader: boolean): Shape[] {
  const x = stageX + (index - 2) * 14;
  const color = isReader ? 'subject' : 'safe';
  return [
    ...(isReader
      ? [
          drawPath(`M ${x} 150 C ${x} 174 ${stageX} 168 ${stageX} 192`, {
            stroke: 'subject',
            strokeWidth: 1.2,
          }),
        ]
      : []),
    drawRectangle({ x: x - 5.5, y: 118, width: 11, height: 32 }, { fill: color, cornerRadius: 2 }),
    drawPath(`M ${x - 2.5} 124 h 5 m -5 4 h 5`, { stroke: 'background', strokeWidth: 1 }),
  ];
}

function drawStage({ name, readerCount, note }: (typeof STAGES)[number], index: number): Shape[] {
  const x = 53 + index * STAGE_WIDTH;
  const hasNextStage = index < STAGES.length - 1;
  return [
    drawCircle([x, 26], 11, { fill: 'line' }),
    drawText(String(index + 1), [x, 26], {
      color: 'background',
      fontSize: 13,
      isBold: true,
      anchor: 'middle',
    }),
    ...(hasNextStage
      ? [
          drawArrow(
            [
              [x + 16, 26],
              [x + STAGE_WIDTH - 16, 26],
            ],
            { strokeWidth: 1 },
          ),
        ]
      : []),
    drawText(name, [x, 56], { isBold: true, anchor: 'middle' }),
    drawText(note, [x, 97], { color: 'muted', anchor: 'middle' }),
    ...Array.from({ length: INSTANCE_COUNT }, (_, instanceIndex) =>
      drawInstance(x, instanceIndex, instanceIndex >= INSTANCE_COUNT - readerCount),
    ).flat(),
    ...(readerCount > 0 ? [drawCircle([x, 192], 3, { fill: 'subject' })] : []),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawBox(
      'definition stays at its final value',
      { x: 14, y: 192, width: 248, height: 32 },
      { fill: 'panel', stroke: 'subject' },
    ),
    drawBox('gone', { x: 270, y: 192, width: 72, height: 32 }, { stroke: 'muted', isDashed: true }),
    ...STAGES.flatMap(drawStage),
  ];
}

const plate: PlateSource = {
  id: 81,
  title: 'The order of removal',
  body: [
    'A flag lives in two places: the code that asks for it and the definition that answers. Remove the code first. A definition that nobody reads is harmless, while a reader with no definition has to guess.',
    'Merge the change that makes the winning path unconditional, release it, and then wait. The wait is the step that gets skipped, because the ticket looks finished once the merge is in. An old worker may run until its weekly restart, and a rollback for an unrelated bug can bring back yesterday’s build with the flag check inside. Freeze the definition at its final value during this period. Archive it once the check is gone from every running build and from any that you might roll back to.',
  ].join('\n\n'),
  checks: [
    'List the build on every instance, worker and scheduled job.',
    'Establish that the oldest rollback target already lacks the check.',
    'Watch evaluations stay at zero across a full restart cycle.',
  ],
  altText:
    'Across four stages, the instances tied to a flag definition fall from five to two to one to none, and only then is the definition archived.',
  drawDiagram,
};

export default plate;
