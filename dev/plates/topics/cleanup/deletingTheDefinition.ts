import { drawArrow, drawBox, drawPath, drawText } from '../../drawing';
import type { Shape, ShapeStyle } from '../../drawing';
import { drawStatusBadge } from '../../icons';
import type { PlateSource } from '../../plateSource';

const FULL_PRICE = 20;
const DISCOUNT = 2;
const CALLERS = [
  {
    name: 'website',
    x: 65,
    defaultValue: true,
    outline: 'm -44 0 h 88 v 58 h -88 Z m 0 11 h 88 m -82 -5.5 h 1 m 4 0 h 1 m 4 0 h 1',
  },
  {
    name: 'checkout',
    x: 179,
    defaultValue: false,
    outline:
      'm -38 0 h 76 q 6 0 6 6 v 46 q 0 6 -6 6 h -76 q -6 0 -6 -6 v -46 q 0 -6 6 -6 m -6 11 h 88 m -88 3 h 88',
  },
  {
    name: 'invoice',
    x: 293,
    defaultValue: false,
    outline:
      'm -32 0 h 64 v 58 l -8 -5 l -8 5 l -8 -5 l -8 5 l -8 -5 l -8 5 l -8 -5 l -8 5 Z m 9 8 h 46 m -46 5 h 28',
  },
];

function drawCaller({ name, x, defaultValue, outline }: (typeof CALLERS)[number]): Shape[] {
  const color = defaultValue ? 'safe' : 'failure';
  const price = defaultValue ? FULL_PRICE - DISCOUNT : FULL_PRICE;
  return [
    drawBox(
      `default ${defaultValue}`,
      { x: x - 50, y: 102, width: 100, height: 24 },
      { fill: 'subject' },
    ),
    drawArrow(
      [
        [x, 128],
        [x, 147],
      ],
      { stroke: color },
    ),
    drawPath(`M ${x} 150 ${outline}`, { fill: 'panel', stroke: color }),
    drawText(`£${price}`, [x, 184], { color, fontSize: 22, isBold: true, anchor: 'middle' }),
    drawText(name, [x, 222], { anchor: 'middle' }),
  ];
}

function drawDiagram(): Shape[] {
  const replyStyle: ShapeStyle = { stroke: 'muted', strokeWidth: 1.2 };
  return [
    drawBox(
      'discount: on',
      { x: 119, y: 14, width: 120, height: 32 },
      { stroke: 'muted', isDashed: true },
    ),
    drawStatusBadge([239, 20], 10, false),
    drawText('deleted', [256, 20], { color: 'failure', isBold: true }),
    drawText('before: £18\neverywhere', [15, 29], { color: 'muted' }),
    drawPath('M 179 46 V 62', replyStyle),
    drawArrow(
      [
        [130, 73],
        [65, 73],
        [65, 99],
      ],
      replyStyle,
    ),
    drawArrow(
      [
        [179, 84],
        [179, 99],
      ],
      replyStyle,
    ),
    drawArrow(
      [
        [228, 73],
        [293, 73],
        [293, 99],
      ],
      replyStyle,
    ),
    drawBox(
      'unknown key',
      { x: 130, y: 62, width: 98, height: 22 },
      { fill: 'panel', color: 'line', cornerRadius: 11 },
    ),
    ...CALLERS.flatMap(drawCaller),
  ];
}

const plate: PlateSource = {
  id: 84,
  title: 'Deleting the definition first',
  body: [
    'Most flag libraries do not fail on an unknown key. They return the default written at the call site, usually chosen on the first day, when off was the cautious answer. Deleting a fully enabled flag can therefore be a silent rollback to code that has not run for months.',
    'Callers need not even agree. An invented £2 discount has been on for a year when its definition is tidied away. The website was written later and defaults to true, so it goes on showing £18. Checkout and invoicing default to false and take £20. No exception is thrown, nothing was deployed, and caches spread the change over several minutes. Restoring the flag is quick only if its rules were kept, so prefer archiving to deletion.',
  ].join('\n\n'),
  checks: [
    'Compare the default at each call site with the value now being served.',
    'Treat any evaluation that reports an unknown key as an error worth an alert.',
    'Try archiving and restoring a spare flag to learn what clients receive.',
  ],
  altText:
    'With a discount flag deleted, three callers fall back to their own defaults: the website shows £18 while checkout and the invoice say £20.',
  drawDiagram,
};

export default plate;
