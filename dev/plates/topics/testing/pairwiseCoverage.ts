import { drawCheckMark, drawCircle, drawLine, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

/** One column per flag: run 1 is off, followed by a distinct choice of 3 of the other 5 runs. */
const FLAG_COLUMNS = [
  '011100',
  '011010',
  '011001',
  '010110',
  '010101',
  '010011',
  '001110',
  '001101',
  '001011',
  '000111',
];
const FLAG_NAMES = 'ABCDEFGHIJ';
const HIGHLIGHTED_INDICES = [2, 7];
const RUN_COUNT = 6;
const FIRST_COLUMN_X = 54;
const COLUMN_PITCH = 20;
const FIRST_ROW_Y = 52;
const ROW_PITCH = 26;

function drawValue(center: Point, isOn: boolean, color: ColorName): Shape {
  return drawCircle(center, 5.5, { stroke: color, fill: isOn ? color : undefined });
}

function getHighlightedPair(runIndex: number): string {
  return HIGHLIGHTED_INDICES.map((index) =>
    FLAG_COLUMNS[index]?.[runIndex] === '1' ? 'on' : 'off',
  ).join('/');
}

function drawFlagColumn(values: string, flagIndex: number): Shape[] {
  const x = FIRST_COLUMN_X + flagIndex * COLUMN_PITCH;
  const isHighlighted = HIGHLIGHTED_INDICES.includes(flagIndex);
  const color = isHighlighted ? 'subject' : 'muted';
  const highlight = drawRectangle(
    { x: x - 10, y: 15, width: 20, height: 181 },
    { fill: 'subject', fillOpacity: 0.14, stroke: 'subject', strokeWidth: 1 },
  );
  return [
    ...(isHighlighted ? [highlight] : []),
    drawText(FLAG_NAMES.charAt(flagIndex), [x, 27], { anchor: 'middle', color, isBold: true }),
    ...[...values].map((value, runIndex) =>
      drawValue([x, FIRST_ROW_Y + runIndex * ROW_PITCH], value === '1', color),
    ),
  ];
}

function drawDiagram(): Shape[] {
  const pairs = Array.from({ length: RUN_COUNT }, (_, runIndex) => getHighlightedPair(runIndex));
  const runShapes = pairs.flatMap((pair, runIndex) => {
    const y = FIRST_ROW_Y + runIndex * ROW_PITCH;
    const isFirstOccurrence = pairs.indexOf(pair) === runIndex;
    return [
      drawText(String(runIndex + 1), [26, y], { anchor: 'middle' }),
      drawText(pair, [268, y], { color: isFirstOccurrence ? 'safe' : 'muted' }),
      ...(isFirstOccurrence ? [drawCheckMark([333, y])] : []),
    ];
  });
  return [
    drawText('run', [26, 27], { anchor: 'middle' }),
    drawText('C with H', [268, 27], { color: 'subject', isBold: true }),
    drawLine(
      [
        [254, 18],
        [254, 194],
      ],
      { stroke: 'muted', strokeWidth: 0.75 },
    ),
    ...FLAG_COLUMNS.flatMap(drawFlagColumn),
    ...runShapes,
    drawValue([26, 218], true, 'muted'),
    drawText('on', [36, 218], { color: 'muted' }),
    drawValue([68, 218], false, 'muted'),
    drawText('off', [78, 218], { color: 'muted' }),
    drawText('any two columns show all 4 pairs', [340, 218], { anchor: 'end' }),
  ];
}

const plate: PlateSource = {
  id: 33,
  title: 'Six runs cover every pair of ten flags',
  body: [
    'Many interaction bugs need only two settings to coincide. A covering array exploits that: it picks a few configurations so that every two flags appear together as off/off, off/on, on/off and on/on. Each run exercises many pairs at once, which is why the table stays so short.',
    'Ten flags form 45 pairs, making 180 pairs of values. The six runs drawn here contain them all, where exhaustive testing would take 1,024; choose any two columns and read down to verify it. The guarantee ends at two, however. Three flags have eight joint states, which cannot fit into six rows, so a fault that needs a particular trio may slip through. Tell the generator about prerequisites and conflicts too, since discarding an impossible row afterwards also discards the valid pairs that only it contained.',
  ].join('\n\n'),
  checks: [
    'Regenerate the table whenever a flag joins or leaves the service.',
    'Add the live configuration as a row of its own.',
    'Test all eight states of any three flags that touch the same payment or record.',
  ],
  altText:
    'A table of six test runs by ten flags, with columns C and H highlighted to show that all four on and off pairings occur.',
  drawDiagram,
};

export default plate;
