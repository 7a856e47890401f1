import { drawArrow, drawBox, drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const SCREEN_TOP = 40;
const SCREEN_WIDTH = 54;
const SCREENS = [
  { name: 'browse', x: 24, isNewDesign: true },
  { name: 'basket', x: 102, isNewDesign: true },
  { name: 'address', x: 202, isNewDesign: false },
  { name: 'pay', x: 280, isNewDesign: false },
];

function drawNewDesign(x: number): Shape[] {
  const tiles = [0, 1, 2, 3].map((index) =>
    drawRectangle(
      {
        x: x + 8 + (index % 2) * 21,
        y: SCREEN_TOP + 12 + Math.floor(index / 2) * 21,
        width: 17,
        height: 17,
      },
      { fill: 'subject', fillOpacity: 0.6 },
    ),
  );
  return [
    ...tiles,
    drawRectangle(
      { x: x + 8, y: SCREEN_TOP + 62, width: 38, height: 10 },
      { fill: 'subject', cornerRadius: 5 },
    ),
  ];
}

function drawOldDesign(x: number): Shape[] {
  const rows = [0, 1, 2, 3].map((index) =>
    drawPath(`M ${x + 9} ${SCREEN_TOP + 16 + index * 11} h 36`, {
      stroke: 'muted',
      strokeWidth: 2,
    }),
  );
  return [
    ...rows,
    drawRectangle(
      { x: x + 26, y: SCREEN_TOP + 62, width: 20, height: 10 },
      { fill: 'muted', cornerRadius: 0 },
    ),
  ];
}

function drawDiagram(): Shape[] {
  const screens = SCREENS.flatMap(({ name, x, isNewDesign }) => [
    drawRectangle(
      { x, y: SCREEN_TOP, width: SCREEN_WIDTH, height: 82 },
      { fill: 'panel', stroke: 'line', cornerRadius: 8 },
    ),
    ...(isNewDesign ? drawNewDesign(x) : drawOldDesign(x)),
    drawText(name, [x + SCREEN_WIDTH / 2, 134], { anchor: 'middle', color: 'muted' }),
  ]);
  return [
    drawText('30% rollout', [16, 22], { color: 'muted' }),
    drawBox(
      'sign in',
      { x: 147, y: 12, width: 64, height: 20 },
      { fill: 'failure', cornerRadius: 10, isBold: true },
    ),
    drawPath('M 179 32 V 186', { stroke: 'failure', isDashed: true }),
    ...screens,
    drawArrow([
      [82, 81],
      [98, 81],
    ]),
    drawArrow(
      [
        [160, 81],
        [198, 81],
      ],
      { stroke: 'failure', strokeWidth: 2 },
    ),
    drawArrow([
      [260, 81],
      [276, 81],
    ]),
    drawBox(
      'visitor ID\nbucket 12: on',
      { x: 16, y: 150, width: 157, height: 36 },
      { fill: 'subject' },
    ),
    drawBox(
      'user ID\nbucket 71: off',
      { x: 185, y: 150, width: 157, height: 36 },
      { fill: 'panel', stroke: 'muted', color: 'line' },
    ),
    drawText('fix: keep the visitor ID to the end', [179, 206], {
      color: 'safe',
      anchor: 'middle',
    }),
    drawCircle([20, 220], 3.5, { fill: 'safe' }),
    drawArrow(
      [
        [20, 220],
        [342, 220],
      ],
      { stroke: 'safe', strokeWidth: 2 },
    ),
  ];
}

const plate: PlateSource = {
  id: 13,
  title: 'Anonymous to signed in',
  body: [
    'Before sign-in, a visitor is bucketed by a random ID kept in a cookie or on the device. Afterwards the user ID usually takes over. The two hash independently, so the flag can change its answer in the middle of a visit, typically just as the person is about to pay.',
    'At rollout share p, the fraction who switch is 2p(1 − p). That comes to 42% at a 30% rollout, half of them losing the feature and half gaining it. A basket built in the new design then arrives at the old checkout, and the sale is credited to the wrong variant. For a journey that crosses sign-in, keep hashing the visitor ID until the journey ends, accepting that another device may show something different.',
  ].join('\n\n'),
  checks: [
    'Fill a basket while signed out, sign in, and watch for a change of design.',
    'Count the visits that logged both variants.',
    'Reset the visitor ID at sign-out on shared devices.',
  ],
  altText:
    'Four phone screens change from the new design to the old at sign-in, when the bucket jumps from 12 to 71, unless the visitor ID is kept.',
  drawDiagram,
};

export default plate;
