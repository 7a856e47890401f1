import { drawCircle, drawPath, drawPolygon, drawText } from '../../drawing';
import type { Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const CENTER_X = 136;
const DOT_PITCH = 9;
const PEOPLE_PER_DOT = 1000;
const EXTRA_ORDER_COUNT = 100;
const STAGES = [
  {
    name: 'assigned',
    columnCount: 25,
    rowCount: 4,
    top: 32,
    height: 68,
    topWidth: 250,
    bottomWidth: 234,
    exposedIndexes: [8, 37, 41, 60, 88],
  },
  {
    name: 'in basket',
    columnCount: 10,
    rowCount: 2,
    top: 114,
    height: 48,
    topWidth: 150,
    bottomWidth: 126,
    exposedIndexes: [2, 5, 7, 13, 16],
  },
  {
    name: 'exposed',
    columnCount: 5,
    rowCount: 1,
    top: 176,
    height: 38,
    topWidth: 108,
    bottomWidth: 100,
    exposedIndexes: [0, 1, 2, 3, 4],
  },
];

function drawStage(stage: (typeof STAGES)[number], stageIndex: number): Shape[] {
  const { name, columnCount, rowCount, top, height, topWidth, bottomWidth, exposedIndexes } = stage;
  const nextStage = STAGES[stageIndex + 1];
  const color = nextStage ? 'line' : 'subject';
  const peopleCount = columnCount * rowCount * PEOPLE_PER_DOT;
  const liftPoints = (100 * EXTRA_ORDER_COUNT) / peopleCount;
  const middleY = top + height / 2;
  const dots = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const x = CENTER_X + ((index % columnCount) - (columnCount - 1) / 2) * DOT_PITCH;
    const y = top + 29 + Math.floor(index / columnCount) * DOT_PITCH;
    const isExposed = exposedIndexes.includes(index);
    return drawCircle([x, y], isExposed ? 3.4 : 2, { fill: isExposed ? 'subject' : 'muted' });
  });
  const connectorShapes = nextStage
    ? [
        drawBand(top + height, nextStage.top, bottomWidth, nextStage.topWidth, {
          fill: 'panel',
          fillOpacity: 0.6,
        }),
      ]
    : [];
  return [
    ...connectorShapes,
    drawBand(top, top + height, topWidth, bottomWidth, {
      fill: 'panel',
      stroke: color,
      strokeWidth: 1.2,
    }),
    drawText(`${peopleCount.toLocaleString('en-GB')} ${name}`, [CENTER_X, top + 13], {
      color,
      anchor: 'middle',
    }),
    ...dots,
    drawPath(`M ${CENTER_X + topWidth / 2 + 4} ${middleY} H 292`, {
      stroke: 'muted',
      isDashed: true,
      strokeWidth: 1,
    }),
    drawText(`+${liftPoints.toFixed(1)}`, [342, middleY], {
      color,
      fontSize: 17,
      isBold: true,
      anchor: 'end',
    }),
  ];
}

function drawBand(
  top: number,
  bottom: number,
  topWidth: number,
  bottomWidth: number,
  style: ShapeStyle,
): Shape {
  return drawPolygon(
    [
      [CENTER_X - topWidth / 2, top],
      [CENTER_X + topWidth / 2, top],
      [CENTER_X + bottomWidth / 2, bottom],
      [CENTER_X - bottomWidth / 2, bottom],
    ],
    style,
  );
}

function drawDiagram(): Shape[] {
  return [
    drawText(`example: ${EXTRA_ORDER_COUNT} extra orders`, [12, 18], { isBold: true }),
    drawText('lift in\npoints', [342, 25], { color: 'muted', anchor: 'end' }),
    ...STAGES.flatMap(drawStage),
    drawText('one dot is 1,000 people', [CENTER_X, 226], { color: 'muted', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 63,
  title: 'Exposure is not assignment',
  body: [
    'Assignment says which variant a person would get. Exposure says they reached the place where the variants differ. Everyone between the two had an identical experience in both groups and contributes only noise to the comparison.',
    'A new address form might be assigned to 100,000 people, of whom 20,000 open the basket and 5,000 get as far as the form. A two-point rise in purchases among those 5,000 is 100 extra orders. Divided over all who were assigned, it shrinks to a tenth of a point. Judge the form by the first figure, and forecast revenue from the second. Log exposure just before the paths part, in the control group as well: an event sent after the new form renders omits exactly the people for whom it crashed.',
  ].join('\n\n'),
  checks: [
    'Load the home page and confirm that it sends no exposure event for a later screen.',
    'Trace the event to the same line of code in both variants.',
    'Count each exposed person once, from their first exposure.',
  ],
  altText:
    'A funnel narrows from 100,000 assigned people to 5,000 exposed, and the same 100 extra orders read as a lift of 0.1, 0.5 or 2 points.',
  drawDiagram,
};

export default plate;
