import { drawBox, drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Shape, ShapeStyle, TextStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

type Readiness = 'waiting' | 'ready' | 'opposed' | 'moving';

const GRID_X = 88;
const GRID_Y = 56;
const COLUMN_WIDTH = 87;
const ROW_HEIGHT = 44;
const CURRENT_VALUES = ['Off', 'Partial', 'On'];
const STYLE_BY_READINESS: Record<Readiness, ShapeStyle & TextStyle> = {
  waiting: { stroke: 'subject', isDashed: true },
  ready: { fill: 'safe' },
  opposed: { fill: 'failure' },
  moving: { fill: 'panel', color: 'line' },
};
const ROWS: { permanentState: string; cells: [action: string, readiness: Readiness][] }[] = [
  {
    permanentState: 'Undecided',
    cells: [
      ['start it,\nor decide', 'waiting'],
      ['gather\nevidence', 'moving'],
      ['decide\nnow', 'waiting'],
    ],
  },
  {
    permanentState: 'Keep on',
    cells: [
      ['roll out\nfirst →', 'opposed'],
      ['ramp up →', 'moving'],
      ['delete the\noff path', 'ready'],
    ],
  },
  {
    permanentState: 'Keep off',
    cells: [
      ['delete the\non path', 'ready'],
      ['← ramp down', 'moving'],
      ['roll back\n← first', 'opposed'],
    ],
  },
  {
    permanentState: 'Remove\nflag',
    cells: [
      ['drop flag,\nstay off', 'ready'],
      ['← choose →', 'moving'],
      ['drop flag,\nstay on', 'ready'],
    ],
  },
];

function drawDiagram(): Shape[] {
  const columnHeadings = CURRENT_VALUES.flatMap((name, index) => {
    const centerX = GRID_X + index * COLUMN_WIDTH + (COLUMN_WIDTH - 3) / 2;
    const left = centerX - (30 + name.length * 6.6) / 2;
    return [
      drawRectangle(
        { x: left, y: 35, width: 24, height: 12 },
        { stroke: 'line', strokeWidth: 1, cornerRadius: 6 },
      ),
      drawCircle([left + 6 + index * 6, 41], 3.5, { fill: 'line' }),
      drawText(name, [left + 30, 41], { isBold: true }),
    ];
  });
  const rows = ROWS.flatMap(({ permanentState, cells }, rowIndex) => {
    const y = GRID_Y + rowIndex * ROW_HEIGHT;
    const height = ROW_HEIGHT - 4;
    return [
      drawText(permanentState, [12, y + height / 2], { isBold: true }),
      ...cells.map(([action, readiness], columnIndex) =>
        drawBox(
          action,
          { x: GRID_X + columnIndex * COLUMN_WIDTH, y, width: COLUMN_WIDTH - 3, height },
          STYLE_BY_READINESS[readiness],
        ),
      ),
    ];
  });
  return [
    drawText('current value', [217, 18], { anchor: 'middle', color: 'muted' }),
    drawPath(`M ${GRID_X} 24 v -6 H 166 M 268 18 H 346 v 6`, { stroke: 'muted', strokeWidth: 1 }),
    drawText('permanent\nstate', [12, 35], { color: 'muted' }),
    ...columnHeadings,
    ...rows,
  ];
}

const plate: PlateSource = {
  id: 97,
  title: 'Current and permanent state',
  body: [
    'Two fields answer different questions. The current value says what users get today: Off, Partial or On. The permanent state says what should be true when the work is over. Where they agree, deleting the unused path changes nothing for anyone, and cleanup is routine. A partial rollout has to reach one end first, because removing either branch would move real users.',
    'The traps are where the two fields contradict each other, as when an incident rolls a flag marked Keep on back to 0%. FlagDocket shows Cleanup pending, since the rollout is at an extreme and the permanent state is decided; it does not require the two to match. Someone who deletes the off path now launches the faulty feature to everybody, with no switch left. Roll out again, or change the intention. Flags labelled Kept on purpose are the exception to every deletion here: both their paths stay.',
  ].join('\n\n'),
  checks: [
    'Before merging a removal, confirm that the surviving branch is the one production serves.',
    'Revisit the permanent state after every rollback.',
    'Remove flag keeps whichever path runs now, so have the owner agree to that one.',
  ],
  altText:
    'A matrix of three current values against four permanent states gives the next action for each pair, with Keep on while off and Keep off while on marked as dangerous.',
  drawDiagram,
};

export default plate;
