import { drawBox, drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const KEY_FONT_SIZE = 20;
const KEY_CHARACTER_WIDTH = KEY_FONT_SIZE * 0.6;
const KEY_LEFT = 89;
const SEGMENT_PADDING = 8;
const FRAGMENTS: {
  value: string;
  expression: string;
  origin: string;
  x: number;
  color: ColorName;
}[] = [
  { value: 'pay.', expression: "'pay.'", origin: 'source code', x: 60, color: 'muted' },
  { value: 'wallet.', expression: "method + '.'", origin: 'database', x: 179, color: 'subject' },
  { value: 'de', expression: 'country', origin: 'request', x: 298, color: 'subject' },
];

function drawFragment(
  { value, expression, origin, x, color }: (typeof FRAGMENTS)[number],
  index: number,
): Shape[] {
  const precedingLength = FRAGMENTS.slice(0, index).reduce(
    (total, fragment) => total + fragment.value.length,
    0,
  );
  const left = KEY_LEFT + precedingLength * KEY_CHARACTER_WIDTH + index * SEGMENT_PADDING;
  const width = value.length * KEY_CHARACTER_WIDTH + SEGMENT_PADDING;
  const connectorCommands = [
    `M ${x - 46} 118`,
    `C ${x - 46} 146 ${left} 140 ${left} 168`,
    `h ${width}`,
    `C ${left + width} 140 ${x + 46} 146 ${x + 46} 118 Z`,
  ];
  return [
    drawPath(connectorCommands.join(' '), { fill: color, fillOpacity: 0.25 }),
    drawText(origin, [x, 80], { color, anchor: 'middle' }),
    drawBox(
      expression,
      { x: x - 46, y: 92, width: 92, height: 26 },
      { fill: 'panel', stroke: color, cornerRadius: 0 },
    ),
    drawBox(
      value,
      { x: left, y: 168, width, height: 34 },
      {
        fill: color,
        stroke: 'background',
        strokeWidth: 1,
        fontSize: KEY_FONT_SIZE,
        isBold: true,
        color: 'background',
        cornerRadius: 0,
      },
    ),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawRectangle(
      { x: 14, y: 16, width: 330, height: 36 },
      { fill: 'panel', stroke: 'line', cornerRadius: 18 },
    ),
    drawCircle([34, 32], 6),
    drawPath('M 38.5 36.5 l 5 5'),
    drawText('pay.wallet.de', [54, 34], { fontSize: 13 }),
    drawText('0 matches', [328, 34], {
      color: 'failure',
      fontSize: 13,
      isBold: true,
      anchor: 'end',
    }),
    ...FRAGMENTS.flatMap(drawFragment),
    ...[119.5, 238.5].map((x) => drawText('+', [x, 105], { fontSize: 15, anchor: 'middle' })),
    drawText('joined at run time, and in daily use', [179, 219], {
      color: 'safe',
      anchor: 'middle',
    }),
  ];
}

const plate: PlateSource = {
  id: 86,
  title: 'Keys built at run time',
  body: [
    'Text search can find only a key that is written down whole. When code assembles one from a prefix and some variables, the full name exists for a moment in memory and nowhere in the repository. Tools that hunt for unused flags will wrongly report it as safe to delete.',
    'The key pay.wallet.de, for instance, is made from a fixed prefix, a payment method held in the database and the country of the request. Searching for it returns nothing, yet every German wallet payment depends on it. Search for fragments as well, and read each call whose argument is not a constant. The lasting cure is a table that maps the permitted cases to complete, literal keys. Often one flag will do, with the country passed as a targeting attribute instead of spliced into the name.',
  ].join('\n\n'),
  checks: [
    'Compare the keys evaluated in production with those found in the source.',
    'Add a lint rule that rejects computed keys.',
    'Query databases and content systems for stored flag names.',
  ],
  altText:
    'A search for pay.wallet.de finds no matches, although three fragments from the code, the database and the request join into that key at run time.',
  drawDiagram,
};

export default plate;
