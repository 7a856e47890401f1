import { drawCircle, drawPath, drawRectangle, drawText, groupShapes } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

type Involvement = 'performs' | 'consulted' | 'none';

const ROLES = ['owner', 'product', 'QA', 'ops'];
const TASKS: { name: string; involvementByRole: Involvement[] }[] = [
  { name: 'raise rollout', involvementByRole: ['performs', 'consulted', 'none', 'consulted'] },
  { name: 'test both paths', involvementByRole: ['none', 'none', 'performs', 'none'] },
  { name: 'switch off', involvementByRole: ['none', 'none', 'none', 'performs'] },
  { name: 'choose the path', involvementByRole: ['none', 'performs', 'consulted', 'none'] },
  { name: 'delete the code', involvementByRole: ['performs', 'none', 'consulted', 'none'] },
];
const OWNER_X = 152;
const COLUMN_WIDTH = 56;
const FIRST_ROW_Y = 58;
const ROW_HEIGHT = 30;
const LEGEND_Y = 219;

function drawInvolvement(involvement: Involvement, center: Point): Shape {
  if (involvement === 'performs') return drawCircle(center, 5, { fill: 'line' });
  if (involvement === 'consulted') return drawCircle(center, 4.5, { stroke: 'muted' });
  return groupShapes([]);
}

function drawAccountableRing(center: Point, radius: number): Shape {
  return drawCircle(center, radius, { stroke: 'subject', strokeWidth: 2.5 });
}

function drawDiagram(): Shape[] {
  const headings = ROLES.map((role, index) =>
    drawText(role, [OWNER_X + index * COLUMN_WIDTH, 27], {
      anchor: 'middle',
      isBold: true,
      color: index === 0 ? 'subject' : 'line',
    }),
  );
  const rows = TASKS.flatMap(({ name, involvementByRole }, rowIndex) => {
    const y = FIRST_ROW_Y + rowIndex * ROW_HEIGHT;
    return [
      drawPath(`M 16 ${y - ROW_HEIGHT / 2} H 342`, { stroke: 'muted', strokeWidth: 0.5 }),
      drawText(name, [16, y]),
      drawAccountableRing([OWNER_X, y], 9.5),
      ...involvementByRole.map((involvement, columnIndex) =>
        drawInvolvement(involvement, [OWNER_X + columnIndex * COLUMN_WIDTH, y]),
      ),
    ];
  });
  return [
    drawRectangle(
      { x: OWNER_X - 25, y: 13, width: 50, height: 183 },
      { fill: 'panel', stroke: 'subject', cornerRadius: 8 },
    ),
    ...headings,
    ...rows,
    drawAccountableRing([24, LEGEND_Y], 7),
    drawText('accountable', [37, LEGEND_Y], { color: 'subject' }),
    drawInvolvement('performs', [140, LEGEND_Y]),
    drawText('does the work', [151, LEGEND_Y]),
    drawInvolvement('consulted', [270, LEGEND_Y]),
    drawText('consulted', [281, LEGEND_Y], { color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 101,
  title: 'One accountable owner',
  body: [
    'Many people work on a flag, but one should answer for it. Product chooses which behaviour stays, QA tests both paths and operations may switch it off at night. The owner need not do any of those jobs; the owner notices when one has not been done and gets it moving.',
    'Shared ownership holds up during a launch, while everyone is watching, and fails at cleanup, when each party assumes that another has the ticket. A checkout flag owned by “web and payments” can sit at 100% for a year with both teams acting in good faith. Put one person in the Owner field and their group in Team, so that there is someone to ask and somewhere to turn during a holiday. FlagDocket adds 5 to the stale score for an empty Owner field, but any text clears that, including the name of someone who has left.',
  ].join('\n\n'),
  checks: [
    'Ask the named owner whether they know that the flag is theirs.',
    'Confirm that they can see its live value and its metrics.',
    'Find out who stands in when they are away.',
  ],
  altText:
    'A matrix of five tasks and four roles, in which the work is spread across the roles while the owner is accountable in every row.',
  drawDiagram,
};

export default plate;
