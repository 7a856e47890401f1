import { drawBox, drawCircle, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

type FlagValue = 'on' | 'off' | 'undefined';

const ENVIRONMENTS = [
  { name: 'dev', x: 132 },
  { name: 'staging', x: 202 },
  { name: 'production', x: 298 },
] as const;
const FLAGS: { key: string; dev: FlagValue; staging: FlagValue; production: FlagValue }[] = [
  { key: 'new_basket', dev: 'on', staging: 'on', production: 'on' },
  { key: 'new_tax', dev: 'on', staging: 'on', production: 'off' },
  { key: 'gift_notes', dev: 'on', staging: 'off', production: 'off' },
  { key: 'wallet', dev: 'on', staging: 'on', production: 'undefined' },
  { key: 'reviews', dev: 'off', staging: 'on', production: 'on' },
];

function drawToggle(value: FlagValue, [x, y]: Point): Shape[] {
  const bounds = { x: x - 17, y: y - 9, width: 34, height: 18 };
  if (value === 'undefined')
    return [
      drawBox('?', bounds, { stroke: 'failure', isDashed: true, cornerRadius: 9, isBold: true }),
    ];
  if (value === 'on')
    return [
      drawRectangle(bounds, { fill: 'subject', cornerRadius: 9 }),
      drawCircle([x + 8, y], 6, { fill: 'background' }),
    ];
  return [
    drawRectangle(bounds, { stroke: 'muted', cornerRadius: 9 }),
    drawCircle([x - 8, y], 5, { fill: 'muted' }),
  ];
}

function drawDiagram(): Shape[] {
  const rows = FLAGS.flatMap((flag, index) => {
    const y = 58 + index * 31;
    const hasDrift = flag.staging !== flag.production;
    return [
      ...(hasDrift
        ? [
            drawRectangle(
              { x: 12, y: y - 14, width: 334, height: 28 },
              { fill: 'failure', fillOpacity: 0.16 },
            ),
          ]
        : []),
      drawText(flag.key, [20, y], { color: hasDrift ? 'failure' : 'line' }),
      ...ENVIRONMENTS.flatMap(({ name, x }) => drawToggle(flag[name], [x, y])),
      drawText(hasDrift ? '≠' : '=', [246, y], {
        color: hasDrift ? 'failure' : 'muted',
        fontSize: 16,
        anchor: 'middle',
        isBold: hasDrift,
      }),
    ];
  });
  return [
    ...rows,
    ...ENVIRONMENTS.map(({ name, x }) =>
      drawText(name, [x, 24], { anchor: 'middle', isBold: true }),
    ),
    drawRectangle({ x: 174, y: 38, width: 56, height: 162 }, { stroke: 'safe', cornerRadius: 8 }),
    drawRectangle(
      { x: 270, y: 38, width: 56, height: 162 },
      { stroke: 'failure', cornerRadius: 8 },
    ),
    drawText('what you\ntested', [202, 217], { color: 'safe', anchor: 'middle' }),
    drawText('what users\nget', [298, 217], { color: 'failure', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 19,
  title: 'Environment drift',
  body: [
    'Code is promoted from one environment to the next, but flag values generally stay where they were set. Developers switch things on to try them, an incident switches something off in production, and nobody copies either change. Gradually staging comes to test a product that no customer uses.',
    'Read the matrix by column. Staging runs the new basket with the new tax engine, and its tests pass. Production runs the same basket against the old engine, a pairing tried nowhere else. Worse, the wallet flag was never created there, so the default in the code applies. Differences are legitimate while a feature is under test; the goal is for each to be deliberate, and for one run before release to use production’s values.',
  ].join('\n\n'),
  checks: [
    'Export flag values from staging and production and compare them, rules included.',
    'Look for keys that exist in only one environment.',
    'Reset staging to production’s values on a schedule.',
  ],
  altText:
    'A matrix of five flags across development, staging and production marks two rows where production differs from staging, one switched off and one undefined.',
  drawDiagram,
};

export default plate;
