import { drawBox, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

type Country = string | null;

const isGermany = (country: Country): boolean => country === 'DE';
const COLUMNS = [
  { heading: 'is DE', x: 128, isMatch: isGermany },
  {
    heading: 'is not DE',
    x: 208,
    isMatch: (country: Country): boolean => country !== null && !isGermany(country),
  },
  { heading: 'not (is DE)', x: 296, isMatch: (country: Country): boolean => !isGermany(country) },
];
const ROWS: { country: Country; y: number }[] = [
  { country: 'DE', y: 64 },
  { country: 'FR', y: 102 },
  { country: null, y: 148 },
];

function drawResult(isMatch: boolean, [x, y]: Point, color: ColorName): Shape {
  const bounds = { x: x - 28, y: y - 11, width: 56, height: 22 };
  return isMatch
    ? drawBox('match', bounds, { fill: color, cornerRadius: 11 })
    : drawBox('no', bounds, { stroke: 'muted', strokeWidth: 1, cornerRadius: 11 });
}

function drawDiagram(): Shape[] {
  const rows = ROWS.flatMap(({ country, y }) => [
    drawText(country ?? 'missing', [24, y], {
      color: country ? 'line' : 'subject',
      fontSize: 13,
      isBold: true,
    }),
    ...COLUMNS.map(({ x, isMatch }) =>
      drawResult(isMatch(country), [x, y], country ? 'line' : 'failure'),
    ),
  ]);
  return [
    drawText('country', [24, 26], { color: 'muted' }),
    ...COLUMNS.map(({ heading, x }) =>
      drawText(heading, [x, 26], { anchor: 'middle', isBold: true }),
    ),
    drawPath('M 16 42 H 342', { strokeWidth: 1 }),
    drawPath('M 16 83 H 342', { stroke: 'panel' }),
    drawRectangle(
      { x: 14, y: 126, width: 330, height: 44 },
      { fill: 'subject', fillOpacity: 0.12, stroke: 'subject', cornerRadius: 8 },
    ),
    ...rows,
    ...ROWS.map(({ country, y }) =>
      drawText(country ? '=' : '≠', [252, y], {
        color: country ? 'safe' : 'failure',
        fontSize: 18,
        anchor: 'middle',
        isBold: true,
      }),
    ),
    drawPath('M 128 162 V 186 H 208 V 162 M 168 186 v 8', { stroke: 'subject', strokeWidth: 1 }),
    drawText('neither rule\ncatches them', [168, 212], { color: 'subject', anchor: 'middle' }),
    drawPath('M 296 162 V 194', { stroke: 'failure', strokeWidth: 1 }),
    drawText('let in, even\nif in Germany', [296, 212], { color: 'failure', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 15,
  title: 'Missing attributes',
  body: [
    'Every condition has a third case besides true and false: the attribute was never supplied. Background jobs have no browser, a first launch has no profile, and a location lookup can time out. Many evaluators treat any comparison with a missing value as a non-match, without raising an error.',
    'Under that convention, two rules that read alike part company. “Country is not DE” skips a user with no country, while negating “country is DE” includes them. An exclusion written the second way exposes the feature in Germany whenever the lookup fails. Other evaluators, and plain inequality in most programming languages, treat a missing value differently again. Avoid relying on either behaviour by adding a first rule that says what an unknown country should get.',
  ].join('\n\n'),
  checks: [
    'Try each rule with the attribute absent, null and empty.',
    'Measure how often each caller omits it.',
    'Compare the attribute’s spelling and type across services.',
  ],
  altText:
    'A truth table shows the rules “is not DE” and “not (is DE)” agreeing for France and Germany but disagreeing when the country is missing.',
  drawDiagram,
};

export default plate;
