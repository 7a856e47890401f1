import { drawBox, drawCircle, drawLine, drawPath, drawText, getPolarPoint } from '../../drawing';
import type { Point, Shape, ShapeStyle } from '../../drawing';
import { drawLamp } from '../../icons';
import type { PlateSource } from '../../plateSource';

const ENABLE_Y = 62;
const DISABLE_Y = 172;
const LAMP_X = 304;
const LAMP_RADIUS = 17;

function drawLightRays(center: Point): Shape[] {
  return [-45, 0, 45, 90, 135, 180, 225].map((degrees) =>
    drawLine([getPolarPoint(center, 22, degrees), getPolarPoint(center, 29, degrees)], {
      stroke: 'subject',
      strokeWidth: 2,
    }),
  );
}

function drawDiagram(): Shape[] {
  const falseSignal: ShapeStyle = { stroke: 'muted', strokeWidth: 2 };
  const lampEdgeX = LAMP_X - LAMP_RADIUS;
  return [
    drawPath(`M 50 95 V ${ENABLE_Y} H ${lampEdgeX} M 50 135 V ${DISABLE_Y} H 208`, falseSignal),
    drawBox(
      'value\nmissing',
      { x: 14, y: 95, width: 72, height: 40 },
      { stroke: 'failure', fill: 'panel', isDashed: true },
    ),
    drawText('read as false by both', [96, 115], { color: 'failure' }),
    drawBox(
      'enable_export',
      { x: 76, y: ENABLE_Y - 14, width: 108, height: 28 },
      { stroke: 'line', fill: 'panel' },
    ),
    drawBox(
      'disable_export',
      { x: 76, y: DISABLE_Y - 14, width: 108, height: 28 },
      { stroke: 'line', fill: 'panel' },
    ),
    drawText('if (enable) run()', [74, 30], { color: 'muted' }),
    drawText('if (!disable) run()', [68, 204], { color: 'muted' }),
    drawText('false', [236, ENABLE_Y - 12], { color: 'muted', anchor: 'middle' }),
    drawPath(`M 196 ${DISABLE_Y - 22} l 46 22 l -46 22 Z`, { stroke: 'line', fill: 'panel' }),
    drawText('NOT', [201, DISABLE_Y]),
    drawPath(`M 250 ${DISABLE_Y} H ${lampEdgeX}`, { stroke: 'subject', strokeWidth: 3 }),
    drawCircle([246, DISABLE_Y], 4, { stroke: 'line', fill: 'panel' }),
    drawText('true', [264, DISABLE_Y - 13], { color: 'subject', anchor: 'middle' }),
    drawLamp([LAMP_X, ENABLE_Y], LAMP_RADIUS, false),
    drawLamp([LAMP_X, DISABLE_Y], LAMP_RADIUS, true),
    ...drawLightRays([LAMP_X, DISABLE_Y]),
    drawText('export stops', [LAMP_X, 28], { anchor: 'middle', isBold: true }),
    drawText('export runs', [LAMP_X, 214], { color: 'subject', anchor: 'middle', isBold: true }),
  ];
}

const plate: PlateSource = {
  id: 24,
  title: 'Switch polarity',
  body: [
    'A missing Boolean is commonly read as false, so the name of a switch quietly picks its failure mode. With enable_export, an absent value stops the export. With disable_export, the code negates that same false and the export runs. A mistyped key or an empty configuration file is enough to expose the difference.',
    'The negative form suits a mature feature that should survive lost configuration, but a restart without the value will revive something you had killed. It also trips people up: told to “turn off export”, an operator sets disable_export to off and achieves the opposite. Prefer positive names throughout, and pass an explicit default wherever the feature ought to keep running. If both styles already exist, label the values “running” and “stopped”.',
  ].join('\n\n'),
  checks: [
    'Remove the value in staging and observe whether the feature runs.',
    'Quote the exact key and value in the incident instructions.',
    'Migrate to a new key instead of inverting an existing one.',
  ],
  altText:
    'A missing value read as false feeds two circuits: enable_export leaves the feature’s lamp dark, while disable_export passes through a NOT gate and lights it.',
  drawDiagram,
};

export default plate;
