import {
  drawArrow,
  drawArrowhead,
  drawBox,
  drawCircle,
  drawLine,
  drawSector,
  drawText,
  getPolarPoint,
} from '../../drawing';
import type { Point, Shape } from '../../drawing';
import { drawPerson } from '../../icons';
import type { PlateSource } from '../../plateSource';

const GAUGE_CENTER: Point = [58, 82];
const PIVOT: Point = [134, 164];
const FEATURE_CONTACT: Point = [212, 132];
const FALLBACK_CONTACT: Point = [212, 196];

function drawPartLabel(partNumber: number, name: string, [x, y]: Point): Shape[] {
  return [
    drawCircle([x + 8, y], 8, { fill: 'subject' }),
    drawText(String(partNumber), [x + 8, y], {
      color: 'background',
      anchor: 'middle',
      isBold: true,
    }),
    drawText(name, [x + 21, y], { color: 'subject', isBold: true }),
  ];
}

function drawGauge(): Shape[] {
  return [
    drawSector(GAUGE_CENTER, [29, 38], [-90, 18], { fill: 'muted', fillOpacity: 0.5 }),
    drawSector(GAUGE_CENTER, [29, 38], [22, 90], { fill: 'failure' }),
    drawLine([GAUGE_CENTER, getPolarPoint(GAUGE_CENTER, 27, 52)], { strokeWidth: 2 }),
    drawCircle(GAUGE_CENTER, 4, { fill: 'line' }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    ...drawPartLabel(1, 'trigger', [22, 24]),
    ...drawGauge(),
    drawText('errors > 5%', [58, 99], { anchor: 'middle' }),
    drawArrow(
      [
        [106, 64],
        [148, 64],
      ],
      { stroke: 'muted' },
    ),
    ...drawPartLabel(2, 'authority', [136, 24]),
    drawPerson([173, 64], 29),
    drawText('whoever is on call', [198, 66]),
    drawArrow(
      [
        [173, 88],
        [173, 174],
      ],
      { stroke: 'subject', strokeWidth: 2 },
    ),
    drawText('requests', [16, 151], { color: 'muted' }),
    drawLine([[16, PIVOT[1]], PIVOT], { strokeWidth: 2.5 }),
    drawArrowhead([16, PIVOT[1]], [96, PIVOT[1]]),
    drawLine([PIVOT, FEATURE_CONTACT], { stroke: 'muted', isDashed: true }),
    drawLine([FEATURE_CONTACT, [244, FEATURE_CONTACT[1]]], { stroke: 'failure' }),
    drawArrow([FALLBACK_CONTACT, [241, FALLBACK_CONTACT[1]]], { stroke: 'safe', strokeWidth: 2.5 }),
    drawLine([PIVOT, FALLBACK_CONTACT], { stroke: 'subject', strokeWidth: 4 }),
    ...[PIVOT, FEATURE_CONTACT, FALLBACK_CONTACT].map((point) =>
      drawCircle(point, 5, { fill: 'background', stroke: 'line', strokeWidth: 2 }),
    ),
    drawBox(
      'live quotes',
      { x: 244, y: 117, width: 98, height: 30 },
      { stroke: 'failure', fill: 'panel' },
    ),
    drawBox('flat rate', { x: 244, y: 181, width: 98, height: 30 }, { fill: 'safe', isBold: true }),
    ...drawPartLabel(3, 'action', [78, 196]),
    drawText('live_quotes: off', [78, 216]),
    ...drawPartLabel(4, 'fallback', [244, 167]),
  ];
}

const plate: PlateSource = {
  id: 21,
  title: 'Anatomy of a kill switch',
  body: [
    'The flag is the easy part of a kill switch. Four decisions make it usable at three in the morning: the trigger that says when, the authority that says who, the action that says exactly what to set, and the fallback that users get in place of the feature. Leave one unwritten and it will be debated during the outage.',
    'A complete note can be one sentence, for example: “If delivery quotes fail above 5% for five minutes, whoever is on call sets live_quotes to off, and checkout charges the flat rate.” The fallback deserves the most scrutiny, since it is a product decision with a cost. Agree beforehand that undercharging for postage is better than losing orders, and the operator need not wake anyone for permission.',
  ].join('\n\n'),
  checks: [
    'Link the alert directly to the switch and its note.',
    'Have someone outside the owning team explain when they would use it.',
    'Complete a real task with the fallback in force.',
  ],
  altText:
    'A changeover switch diverts requests from failing live quotes to a flat rate, with its trigger, authority, action and fallback numbered.',
  drawDiagram,
};

export default plate;
