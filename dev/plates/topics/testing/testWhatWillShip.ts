import {
  drawArrowhead,
  drawCheckMark,
  drawCircle,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const FLAG_NAMES = ['search', 'wallet', 'reviews', 'basket'];
const CURRENT_VALUES = [true, true, false, false];
const CONFIGURATIONS = [
  { name: 'fallback', x: 116, values: [false, false, false, false], changeColor: 'failure' },
  { name: 'current', x: 210, values: CURRENT_VALUES, changeColor: 'line' },
  { name: 'next', x: 304, values: [true, true, true, false], changeColor: 'subject' },
] as const;
const FIRST_ROW_Y = 92;
const ROW_PITCH = 27;

function drawToggle([x, y]: Point, isOn: boolean, color: ColorName): Shape[] {
  return [
    drawRectangle(
      { x: x - 25, y: y - 9, width: 50, height: 18 },
      { stroke: color, fill: isOn ? color : 'background', cornerRadius: 9 },
    ),
    drawCircle([x + (isOn ? 16 : -16), y], 5.5, { fill: isOn ? 'background' : color }),
    drawText(isOn ? 'on' : 'off', [x + (isOn ? -7 : 7), y], {
      anchor: 'middle',
      color: isOn ? 'background' : color,
    }),
  ];
}

function drawDiagram(): Shape[] {
  const configurationShapes = CONFIGURATIONS.flatMap(({ name, x, values, changeColor }) => [
    drawRectangle(
      { x: x - 37, y: 54, width: 74, height: 138 },
      { fill: 'panel', stroke: changeColor, cornerRadius: 8 },
    ),
    drawText(name, [x, 68], { anchor: 'middle', isBold: true, color: changeColor }),
    ...values.flatMap((isOn, index) =>
      drawToggle(
        [x, FIRST_ROW_Y + index * ROW_PITCH],
        isOn,
        isOn === CURRENT_VALUES[index] ? 'muted' : changeColor,
      ),
    ),
    drawCheckMark([x, 205]),
  ]);
  return [
    ...FLAG_NAMES.map((name, index) => drawText(name, [16, FIRST_ROW_Y + index * ROW_PITCH])),
    ...configurationShapes,
    drawPath('M 200 50 Q 162 18 122 49', { stroke: 'failure' }),
    drawArrowhead([162, 18], [122, 49], 'failure'),
    drawText('flags unreachable', [146, 20], { anchor: 'middle', color: 'failure' }),
    drawPath('M 220 50 Q 258 18 298 49', { stroke: 'subject' }),
    drawArrowhead([258, 18], [298, 49], 'subject'),
    drawText('planned change', [274, 20], { anchor: 'middle', color: 'subject' }),
    drawText(
      `full suite on these ${CONFIGURATIONS.length} of ${2 ** FLAG_NAMES.length} states`,
      [210, 223],
      { anchor: 'middle', color: 'safe' },
    ),
  ];
}

const plate: PlateSource = {
  id: 34,
  title: 'Test what will ship',
  body: [
    'Of all the ways your flags could be set, three matter most to the next release. Current is what production holds now, and the new build meets it the moment it is deployed. Next is current plus the changes you plan. Fallback is the set of defaults compiled into the code, which takes over when no flag values can be loaded.',
    'Teams often test a fourth set instead: whatever has accumulated in staging. In the shop pictured, staging might have reviews and basket both on, hiding the fact that the reviews feature calls a component only the new basket loads. Production gets reviews alone and breaks. Build the test configurations from an export of the real environment, and treat a flag that is partly rolled out as two current values, because customers are on both.',
  ].join('\n\n'),
  checks: [
    'Compare the pipeline’s flag export with production on the day of release.',
    'Read the planned change as a diff against that export.',
    'Complete the main customer journey on defaults alone.',
  ],
  altText:
    'Three panels of toggles show the current flag values, the next values after a planned change, and the all-off fallback used when flags are unreachable.',
  drawDiagram,
};

export default plate;
