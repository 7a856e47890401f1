import { drawArrow, drawRectangle, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const LINE_HEIGHT = 15;
/** Slightly above the 6.6 pt advance, so that rounding cannot make adjacent labels overlap. */
const CHARACTER_WIDTH = 6.61;
const DELETED_OPERAND = 'flag && ';
const BEFORE_X = 14;
const BEFORE_WIDTH = 160;
const AFTER_X = 222;
const AFTER_WIDTH = 122;

interface CodeLine {
  before: string;
  /** Absent if the line is deleted. */
  after?: string;
}

const PLAIN_LINES: CodeLine[] = [
  { before: 'if (flag) {' },
  { before: '  newQuote();', after: 'newQuote();' },
  { before: '} else {' },
  { before: '  oldQuote();' },
  { before: '}' },
];
const COMPOUND_LINES: CodeLine[] = [
  { before: 'if (flag && inStock) {', after: 'if (inStock) {' },
  { before: '  shipToday();', after: '  shipToday();' },
  { before: '} else {', after: '} else {' },
  { before: '  shipLater();', after: '  shipLater();' },
  { before: '}', after: '}' },
];

function drawLineChange({ before, after }: CodeLine, y: number): Shape[] {
  if (after === undefined) return [drawText(before, [BEFORE_X + 7, y], { color: 'failure' })];
  const [prefix = '', suffix] = before.split(DELETED_OPERAND);
  const operandX = BEFORE_X + 7 + prefix.length * CHARACTER_WIDTH;
  const remainder =
    suffix === undefined
      ? []
      : [
          drawText(DELETED_OPERAND, [operandX, y], { color: 'failure', isBold: true }),
          drawText(suffix, [operandX + DELETED_OPERAND.length * CHARACTER_WIDTH, y]),
        ];
  return [
    drawText(prefix, [BEFORE_X + 7, y]),
    ...remainder,
    drawText(after, [AFTER_X + 7, y], { color: 'safe' }),
  ];
}

function drawSample(
  heading: string,
  lines: CodeLine[],
  top: number,
  [firstLine, lineCount]: readonly [number, number],
): Shape[] {
  const height = lines.length * LINE_HEIGHT + 10;
  const band = {
    x: BEFORE_X,
    y: top + 5 + firstLine * LINE_HEIGHT,
    width: AFTER_X + AFTER_WIDTH - BEFORE_X,
    height: lineCount * LINE_HEIGHT,
  };
  const bandMiddleY = band.y + band.height / 2;
  return [
    drawText(heading, [BEFORE_X, top - 11], { color: 'subject', isBold: true }),
    drawRectangle({ x: BEFORE_X, y: top, width: BEFORE_WIDTH, height }, { fill: 'panel' }),
    drawRectangle({ x: AFTER_X, y: top, width: AFTER_WIDTH, height }, { fill: 'panel' }),
    drawRectangle(band, { fill: 'safe', fillOpacity: 0.1, cornerRadius: 0 }),
    drawArrow(
      [
        [182, bandMiddleY],
        [214, bandMiddleY],
      ],
      { stroke: 'safe' },
    ),
    ...lines.flatMap((line, index) => drawLineChange(line, top + 5 + (index + 0.5) * LINE_HEIGHT)),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawText('with flag = true', [AFTER_X, 18], { color: 'muted' }),
    ...drawSample('alone: the else goes', PLAIN_LINES, 29, [1, 1]),
    ...drawSample('combined: the else stays', COMPOUND_LINES, 143, [0, 5]),
    drawText('4 lines deleted', [AFTER_X + 7, 101], { color: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 82,
  title: 'Keep on: what survives',
  body: [
    'Removing a flag that stays on is an exercise in algebra. Replace the check with true, simplify, and stop. The result should behave exactly as production does today, which makes the change quick to review; renaming and tidying can follow separately.',
    'With a plain condition, the first branch moves out and the second disappears. Compound conditions punish anyone who does that by habit. In the lower example, “true && inStock” reduces to inStock, so the else branch still serves every item that is sold out. Delete it and those orders are never scheduled, or are promised for today. Negated checks and early returns deserve the same care. Keep the tests of the on path, minus their flag set-up, and use them unchanged as the evidence that nothing moved.',
  ].join('\n\n'),
  checks: [
    'Hunt down any rule, override or environment that still serves off.',
    'Run the existing on-path tests against the simplified code.',
    'Expect flat error and latency charts across the release.',
  ],
  altText:
    'Two code samples before and after removal: a plain flag check collapses to one line, while a compound condition keeps its else branch.',
  drawDiagram,
};

export default plate;
