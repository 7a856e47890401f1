import { drawBox, drawCircle, drawLine, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape, ShapeStyle } from '../../drawing';
import { drawLamp } from '../../icons';
import type { PlateSource } from '../../plateSource';

const WIRE_Y = 68;
const OUTPUT_CENTER: Point = [310, WIRE_Y];
const TRUTH_TABLE = [
  { isPrerequisiteOn: false, isDependentOn: false },
  { isPrerequisiteOn: true, isDependentOn: false },
  { isPrerequisiteOn: false, isDependentOn: true },
  { isPrerequisiteOn: true, isDependentOn: true },
];
const ROW_LABELS = ['wallet', 'one_tap', 'served'];
const FIRST_ROW_Y = 150;
const ROW_PITCH = 28;

function drawSwitch(x: number, name: string, role: string, isClosed: boolean): Shape[] {
  const color = isClosed ? 'line' : 'subject';
  return [
    drawLine(
      [
        [x - 24, WIRE_Y],
        [x + (isClosed ? 24 : 19), WIRE_Y - (isClosed ? 0 : 25)],
      ],
      { stroke: color, strokeWidth: 3 },
    ),
    ...[-24, 24].map((offset) =>
      drawCircle([x + offset, WIRE_Y], 4.5, { fill: 'background', stroke: color, strokeWidth: 2 }),
    ),
    drawText(role, [x, 24], { anchor: 'middle', color: 'muted' }),
    drawText(`${name} ${isClosed ? 'on' : 'off'}`, [x, 92], {
      anchor: 'middle',
      color,
      isBold: true,
    }),
  ];
}

function drawTruthTable(): Shape[] {
  return TRUTH_TABLE.flatMap(({ isPrerequisiteOn, isDependentOn }, columnIndex) => {
    const x = 96 + columnIndex * 63;
    const isServed = isPrerequisiteOn && isDependentOn;
    const servedStyle: ShapeStyle = isServed
      ? { fill: 'safe' }
      : { stroke: 'muted', strokeWidth: 1 };
    const cells = [isPrerequisiteOn, isDependentOn].map((isOn, rowIndex) =>
      drawText(isOn ? 'on' : 'off', [x + 27, FIRST_ROW_Y + rowIndex * ROW_PITCH], {
        anchor: 'middle',
        color: isOn ? 'line' : 'muted',
        isBold: isOn,
      }),
    );
    const highlight = drawRectangle(
      { x, y: 135, width: 54, height: 87 },
      { stroke: 'subject', fill: 'subject', fillOpacity: 0.12 },
    );
    return [
      ...(isDependentOn && !isPrerequisiteOn
        ? [
            highlight,
            drawText('drawn above', [x + 27, 124], { anchor: 'middle', color: 'subject' }),
          ]
        : []),
      ...cells,
      drawBox(isServed ? 'yes' : 'no', { x: x + 7, y: 196, width: 40, height: 20 }, servedStyle),
    ];
  });
}

function drawDiagram(): Shape[] {
  return [
    drawLine(
      [
        [24, WIRE_Y],
        [76, WIRE_Y],
      ],
      { stroke: 'safe', strokeWidth: 3 },
    ),
    drawCircle([24, WIRE_Y], 7, { fill: 'safe' }),
    drawText('user', [24, 46], { anchor: 'middle', color: 'safe' }),
    drawLine(
      [
        [124, WIRE_Y],
        [290, WIRE_Y],
      ],
      { stroke: 'muted' },
    ),
    ...drawSwitch(100, 'wallet', 'prerequisite', false),
    ...drawSwitch(216, 'one_tap', 'dependent', true),
    drawLamp(OUTPUT_CENTER, 20, false),
    drawText('feature', [310, 24], { anchor: 'middle', color: 'muted' }),
    ...ROW_LABELS.map((label, index) => drawText(label, [18, FIRST_ROW_Y + index * ROW_PITCH])),
    drawLine(
      [
        [18, 191],
        [340, 191],
      ],
      { stroke: 'muted', strokeWidth: 0.75 },
    ),
    ...drawTruthTable(),
  ];
}

const plate: PlateSource = {
  id: 41,
  title: 'Requires: two switches in series',
  body: [
    'When one flag requires another, the feature should run only while both are on. One-tap payment needs a saved wallet, so the wallet flag is its prerequisite. The relationship points one way: wallet is useful alone, and turning on one_tap does not turn on wallet.',
    'The column to worry about has the dependent on and the prerequisite off. Where the rule is enforced, one_tap reads as enabled yet serves nobody, and it will launch unannounced when somebody enables wallet. Where it is not enforced, customers get a button with no card behind it. A link in FlagDocket records the rule and warns when a flag above 0% requires one at 0%, but it has no effect on your running system. The enforcement has to live in your flag service or your code.',
  ].join('\n\n'),
  checks: [
    'Force the prerequisite off for a test account and try the dependent feature.',
    'Log the reason for an off result, so a blocked flag can be told from a disabled one.',
    'Before enabling a prerequisite, look for dependents that are already on.',
  ],
  altText:
    'A circuit with two switches in series: wallet is open and one_tap closed, so the feature stays unlit, and a truth table shows it is served only when both are on.',
  drawDiagram,
};

export default plate;
