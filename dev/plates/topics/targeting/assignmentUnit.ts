import { drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Point, Shape, ShapeStyle } from '../../drawing';
import { drawPerson } from '../../icons';
import type { PlateSource } from '../../plateSource';

const DEVICE_TOP = 48;
const DEVICE_SPACING = 16.5;
const LEVEL_OFFSETS = { account: 16, user: 52, device: 88 };
const PANELS: {
  unit: keyof typeof LEVEL_OFFSETS;
  left: number;
  onDevices: number[];
  outcome: string;
  color: ColorName;
}[] = [
  {
    unit: 'device',
    left: 13,
    onDevices: [0, 3, 4, 7],
    outcome: 'one person,\ntwo versions',
    color: 'failure',
  },
  {
    unit: 'user',
    left: 127,
    onDevices: [0, 1, 6, 7],
    outcome: 'one team,\ntwo versions',
    color: 'failure',
  },
  {
    unit: 'account',
    left: 241,
    onDevices: [0, 1, 2, 3],
    outcome: 'each team\nagrees',
    color: 'safe',
  },
];
const LEGEND: { label: string; x: number; style: ShapeStyle }[] = [
  { label: 'on', x: 104, style: { fill: 'subject' } },
  { label: 'off', x: 154, style: { stroke: 'muted' } },
  { label: 'mixed', x: 210, style: { stroke: 'failure' } },
];
/** Device indices, grouped by user and then by account. */
const ACCOUNTS = [
  [
    [0, 1],
    [2, 3],
  ],
  [
    [4, 5],
    [6, 7],
  ],
];

function getNodeY(devices: number[]): number {
  const meanIndex = devices.reduce((sum, index) => sum + index, 0) / devices.length;
  return DEVICE_TOP + meanIndex * DEVICE_SPACING;
}

function getNodeStyle(devices: number[], onDevices: number[]): ShapeStyle {
  const onCount = devices.filter((device) => onDevices.includes(device)).length;
  if (onCount === devices.length) return { fill: 'subject' };
  return { fill: 'background', stroke: onCount === 0 ? 'muted' : 'failure' };
}

function drawEdge([startX, startY]: Point, [endX, endY]: Point): Shape {
  return drawPath(`M ${startX} ${startY} H ${(startX + endX) / 2} V ${endY} H ${endX}`, {
    stroke: 'muted',
    strokeWidth: 1,
  });
}

function drawUserBranch(devices: number[], left: number, onDevices: number[]): Shape[] {
  const x = left + LEVEL_OFFSETS.user;
  const y = getNodeY(devices);
  const deviceX = left + LEVEL_OFFSETS.device;
  const style = getNodeStyle(devices, onDevices);
  return [
    ...devices.flatMap((device) => [
      drawEdge([x, y], [deviceX, getNodeY([device])]),
      drawRectangle(
        { x: deviceX - 4, y: getNodeY([device]) - 6.5, width: 8, height: 13 },
        { ...getNodeStyle([device], onDevices), cornerRadius: 2 },
      ),
    ]),
    drawPerson([x, y], 14, style),
  ];
}

function drawPanel({ unit, left, onDevices, outcome, color }: (typeof PANELS)[number]): Shape[] {
  const x = left + LEVEL_OFFSETS.account;
  const trees = ACCOUNTS.flatMap((users) => {
    const y = getNodeY(users.flat());
    return [
      ...users.map((devices) => drawEdge([x, y], [left + LEVEL_OFFSETS.user, getNodeY(devices)])),
      ...users.flatMap((devices) => drawUserBranch(devices, left, onDevices)),
      drawPath(
        `M ${x - 9} ${y + 9} v -12 l 9 -8 l 9 8 v 12 Z`,
        getNodeStyle(users.flat(), onDevices),
      ),
    ];
  });
  return [
    drawText(`by ${unit}`, [left + 52, 20], { anchor: 'middle', fontSize: 12, isBold: true }),
    drawRectangle(
      { x: left + LEVEL_OFFSETS[unit] - 13, y: 34, width: 26, height: 144 },
      { fill: 'line', fillOpacity: 0.12, cornerRadius: 13 },
    ),
    ...trees,
    drawText(outcome, [left + 52, 195], { anchor: 'middle', color }),
  ];
}

function drawDiagram(): Shape[] {
  const legend = LEGEND.flatMap(({ label, x, style }) => [
    drawCircle([x, 223], 4.5, style),
    drawText(label, [x + 10, 223], { color: 'muted' }),
  ]);
  return [...PANELS.flatMap(drawPanel), ...legend];
}

const plate: PlateSource = {
  id: 12,
  title: 'User, account or device',
  body: [
    'The identifier you hash decides who is guaranteed to agree. A device ID works before sign-in, but one person’s phone and laptop can differ. A user ID keeps each person consistent and lets colleagues differ. An account ID gives a whole organisation one experience.',
    'Pick the smallest unit that contains everything the feature shares. A new video decoder affects only the hardware it runs on; a shared document format affects the entire team. Splitting such a format by user at 50% leaves a five-person team in agreement just one time in sixteen. Larger units have their price, though: 10,000 users in 40 accounts amount to 40 independent assignments, so comparisons between on and off become much noisier.',
  ].join('\n\n'),
  checks: [
    'Sign in on two devices, then as two colleagues, and compare what appears.',
    'Decide which account applies to someone who belongs to several.',
    'Analyse results by the same unit that you hashed.',
  ],
  altText:
    'One tree of accounts, users and devices is drawn three times, showing that hashing by device splits a person, by user splits a team and by account splits neither.',
  drawDiagram,
};

export default plate;
