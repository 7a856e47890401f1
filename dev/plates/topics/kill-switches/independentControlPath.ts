import {
  drawArrow,
  drawBox,
  drawCrossMark,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { Shape } from '../../drawing';
import { drawDatabase, drawPerson } from '../../icons';
import type { PlateSource } from '../../plateSource';

const MAIN_Y = 92;
const OVERRIDE_Y = 196;
const OPERATOR_X = 40;
const FEATURE_X = 304;

function drawDiagram(): Shape[] {
  return [
    drawRectangle(
      { x: 78, y: 14, width: 268, height: 140 },
      {
        fill: 'failure',
        fillOpacity: 0.1,
        stroke: 'failure',
        isDashed: true,
        strokeWidth: 1,
        cornerRadius: 14,
      },
    ),
    drawText('fails together', [90, 30], { color: 'failure', isBold: true }),
    drawPerson([OPERATOR_X, MAIN_Y], 28),
    drawText('operator', [OPERATOR_X, 60], { anchor: 'middle' }),
    drawArrow([
      [58, MAIN_Y],
      [88, MAIN_Y],
    ]),
    drawBox(
      'console',
      { x: 90, y: MAIN_Y - 15, width: 60, height: 30 },
      { fill: 'panel', stroke: 'line' },
    ),
    drawPath(`M 150 ${MAIN_Y} h 9 m 18 0 h 9 M 230 ${MAIN_Y} h 11 m 18 0 h 11`, {
      stroke: 'muted',
    }),
    drawCrossMark([168, MAIN_Y]),
    drawCrossMark([250, MAIN_Y]),
    drawDatabase([208, MAIN_Y], { width: 44, height: 36, segmentCount: 3 }, { fill: 'failure' }),
    drawText('main database\nholds the flag', [208, 135], { anchor: 'middle' }),
    drawBox(
      'report',
      { x: 270, y: MAIN_Y - 15, width: 68, height: 30 },
      { fill: 'subject', isBold: true },
    ),
    drawArrow(
      [
        [FEATURE_X, MAIN_Y - 15],
        [FEATURE_X, 46],
        [208, 46],
        [208, 63],
      ],
      { stroke: 'subject', strokeWidth: 3 },
    ),
    drawText('overloads', [256, 33], { color: 'subject', anchor: 'middle' }),
    drawArrow(
      [
        [OPERATOR_X, 116],
        [OPERATOR_X, OVERRIDE_Y],
        [120, OVERRIDE_Y],
      ],
      { stroke: 'safe', strokeWidth: 2 },
    ),
    drawBox(
      'override file',
      { x: 123, y: OVERRIDE_Y - 15, width: 112, height: 30 },
      { fill: 'safe', isBold: true },
    ),
    drawArrow(
      [
        [235, OVERRIDE_Y],
        [FEATURE_X, OVERRIDE_Y],
        [FEATURE_X, MAIN_Y + 18],
      ],
      { stroke: 'safe', strokeWidth: 2 },
    ),
    drawText('off', [270, OVERRIDE_Y - 11], { color: 'safe', anchor: 'middle' }),
    drawText('own storage, own credentials', [179, 223], { color: 'safe', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 28,
  title: 'Keep the switch outside the failure',
  body: [
    'You will need a kill switch precisely when something is broken, so trace everything between the operator and the running code: sign-in, network, console, storage and delivery. Any link shared with the feature can fail along with it.',
    'The classic arrangement keeps flags in a table of the main database. A new report floods that database with slow queries and exhausts its connections. The console now cannot save the change that would stop the report, and the application could not read it anyway. A second route breaks the deadlock: a small override file in separate storage, written with its own credentials and polled in the background. Give it priority over the ordinary value, and limit it to turning things off.',
  ].join('\n\n'),
  checks: [
    'In staging, stop the main database and then operate the switch.',
    'Reach the override without the usual sign-in service.',
    'Keep the instructions somewhere that survives your own outage.',
  ],
  altText:
    'The usual control path runs through a console and a database that the feature has overloaded, while a separate override path goes round the failure to reach the feature.',
  drawDiagram,
};

export default plate;
