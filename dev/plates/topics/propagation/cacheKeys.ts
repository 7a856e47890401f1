import { drawArrow, drawBox, drawLine, drawRectangle, drawText } from '../../drawing';
import type { Bounds, ColorName, Point, Shape } from '../../drawing';
import { drawPerson } from '../../icons';
import type { PlateSource } from '../../plateSource';

type Variant = 'on' | 'off';

const VARIANT_COLORS: Record<Variant, ColorName> = { on: 'subject', off: 'line' };
const VISITORS: { variant: Variant; offset: number; order: string }[] = [
  { variant: 'on', offset: -41, order: '1st' },
  { variant: 'off', offset: 41, order: '2nd' },
];

function drawPage([x, top]: Point, variant: Variant, frameColor: ColorName): Shape[] {
  const fill = VARIANT_COLORS[variant];
  const content = [0, 1, 2].map((index) => {
    const card: Bounds = { x: x - 22 + index * 16, y: top + 15, width: 12, height: 24 };
    const row: Bounds = { x: x - 22, y: top + 16 + index * 9, width: 44, height: 4 };
    return drawRectangle(variant === 'on' ? card : row, { fill, cornerRadius: 1.5 });
  });
  return [
    drawRectangle(
      { x: x - 29, y: top, width: 58, height: 46 },
      { stroke: frameColor, fill: 'panel' },
    ),
    drawLine(
      [
        [x - 29, top + 9],
        [x + 29, top + 9],
      ],
      { stroke: frameColor, strokeWidth: 1 },
    ),
    ...content,
  ];
}

function drawScenario(centerX: number, isVariantInKey: boolean): Shape[] {
  const visitorShapes = VISITORS.flatMap(({ variant, offset, order }) => {
    const x = centerX + offset;
    const entryX = isVariantInKey ? x : centerX + offset / 3;
    const servedVariant = isVariantInKey ? variant : 'on';
    const isCorrect = servedVariant === variant;
    const color = VARIANT_COLORS[variant];
    const resultColor = isCorrect ? 'safe' : 'failure';
    const entryBounds = { x: x - 36, y: 104, width: 72, height: 24 };
    return [
      drawPerson([x, 43], 16, { fill: color }),
      drawText(`${order}: ${variant}`, [x, 64], { anchor: 'middle', color }),
      drawArrow(
        [
          [x, 74],
          [entryX, 101],
        ],
        { stroke: color },
      ),
      ...(isVariantInKey
        ? [drawBox(`/home:${variant}`, entryBounds, { fill: color, isBold: true })]
        : []),
      drawArrow(
        [
          [entryX, 131],
          [x, 161],
        ],
        { stroke: resultColor },
      ),
      ...drawPage([x, 165], servedVariant, resultColor),
      drawText(isCorrect ? 'right page' : 'wrong page', [x, 223], {
        anchor: 'middle',
        color: resultColor,
      }),
    ];
  });
  const sharedEntry = drawBox(
    '/home',
    { x: centerX - 36, y: 104, width: 72, height: 24 },
    { fill: 'subject', isBold: true },
  );
  return [
    drawText(isVariantInKey ? 'key: path + variant' : 'key: path', [centerX, 19], {
      anchor: 'middle',
      isBold: true,
    }),
    drawRectangle(
      { x: centerX - 82, y: 93, width: 164, height: 46 },
      { fill: 'panel', stroke: 'muted', strokeWidth: 1, cornerRadius: 8 },
    ),
    ...(isVariantInKey
      ? []
      : [sharedEntry, drawText('cache', [centerX - 76, 116], { color: 'muted' })]),
    ...visitorShapes,
  ];
}

function drawDiagram(): Shape[] {
  return [...drawScenario(92, false), ...drawScenario(266, true)];
}

const plate: PlateSource = {
  id: 56,
  title: 'Put the variant in the cache key',
  body: [
    'A cache assumes that the same key always deserves the same response. A flag breaks that promise by making one address produce two pages. Whoever arrives first after the entry expires fills it, and everybody else gets that visitor’s variant. A 10% rollout then behaves like a 100% rollout for roughly one cache lifetime in ten, and like 0% for the rest. Even a staff preview can be published to the world.',
    'Evaluate the flag before the lookup and add the result to the key. Use the variant rather than the user ID, which would give every visitor a private entry and ruin the hit rate. Include only flags that alter this response, since each on/off flag can double the entries stored. Rollback improves too: requests simply go back to the off entries. Anything personal still needs a private cache, whatever its variant.',
  ].join('\n\n'),
  checks: [
    'Request one address as an on user, then at once as an off user, and compare.',
    'Inspect keys for fragments and query results as well as whole pages.',
    'Look in the edge cache’s key for the header or cookie carrying the variant.',
  ],
  altText:
    'With the path alone as cache key, an off visitor receives the page cached for an on visitor; with the variant in the key, each receives the right page.',
  drawDiagram,
};

export default plate;
