import { drawArrow, drawBox, drawLine, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import { drawDiamond, drawPerson } from '../../icons';
import type { PlateSource } from '../../plateSource';

const CUSTOMER_Y = 84;
const STAFF_Y = 174;
const ORDER_IS_TEST = [false, false, true, false, false, true, false];
const FILTER_CENTER: Point = [246, 129];

function drawCohort(count: number, centerY: number, color: ColorName): Shape[] {
  const rowCount = Math.ceil(count / 4);
  return Array.from({ length: count }, (_, index) =>
    drawPerson(
      [22 + (index % 4) * 14, centerY + (Math.floor(index / 4) - (rowCount - 1) / 2) * 18],
      10,
      { fill: color },
    ),
  );
}

function drawOrders(): Shape[] {
  return [
    drawText('orders', [185, 52], { anchor: 'middle', color: 'muted' }),
    drawRectangle(
      { x: 158, y: 63, width: 54, height: 132 },
      { stroke: 'muted', fill: 'background' },
    ),
    ...ORDER_IS_TEST.map((isTest, index) =>
      drawBox(
        isTest ? 'test' : '',
        { x: 162, y: 67.5 + index * 18, width: 46, height: 15 },
        { fill: isTest ? 'subject' : 'muted', fillOpacity: isTest ? 1 : 0.4, cornerRadius: 2 },
      ),
    ),
  ];
}

function drawDiagram(): Shape[] {
  const [filterX, filterY] = FILTER_CENTER;
  return [
    drawRectangle(
      { x: 88, y: 16, width: 136, height: 208 },
      { fill: 'panel', stroke: 'line', cornerRadius: 8 },
    ),
    drawText('production', [156, 30], { anchor: 'middle', isBold: true }),
    drawText('customers', [14, 38]),
    ...drawCohort(16, CUSTOMER_Y, 'line'),
    ...drawCohort(4, STAFF_Y, 'subject'),
    drawText('staff', [43, 194], { anchor: 'middle', color: 'subject' }),
    drawArrow([
      [74, CUSTOMER_Y],
      [155, CUSTOMER_Y],
    ]),
    drawBox(
      'off',
      { x: 100, y: CUSTOMER_Y - 13, width: 36, height: 26 },
      { fill: 'line', isBold: true },
    ),
    drawArrow(
      [
        [74, STAFF_Y],
        [155, STAFF_Y],
      ],
      { stroke: 'subject' },
    ),
    drawBox(
      'on',
      { x: 100, y: STAFF_Y - 13, width: 36, height: 26 },
      { fill: 'subject', isBold: true },
    ),
    drawText('same\nbuild', [118, 129], { anchor: 'middle', color: 'muted' }),
    ...drawOrders(),
    drawLine([
      [212, filterY],
      [filterX, filterY],
    ]),
    drawArrow([
      [filterX, filterY],
      [filterX, 70],
      [263, 70],
    ]),
    drawArrow(
      [
        [filterX, filterY],
        [filterX, 188],
        [263, 188],
      ],
      { stroke: 'subject' },
    ),
    drawDiamond(FILTER_CENTER, 13, { fill: 'safe' }),
    drawText('route by\ntest marker', [266, filterY], { color: 'safe' }),
    drawBox('payments\nwarehouse\nrevenue', { x: 266, y: 42, width: 78, height: 56 }),
    drawBox(
      'sandbox\nonly',
      { x: 266, y: 166, width: 78, height: 44 },
      { stroke: 'subject', isDashed: true },
    ),
  ];
}

const plate: PlateSource = {
  id: 40,
  title: 'Testing in production, with staff first',
  body: [
    'Staging rarely has production’s data volume, certificates or network rules. Enabling a flag for internal accounts lets you meet all three before any customer sees the feature. Decide membership on the server from a verified account, never from a query parameter that anyone could copy.',
    'The flag limits who enters the new code; it does nothing about where the results go. An unmarked trial order will charge a card, dispatch a parcel and appear in the month’s revenue. Stamp test records when they are created, carry the marker through events and jobs, and make each downstream system divert or ignore them. Remember also what remains shared. A staff request that locks the orders table locks it for everyone, so load tests and destructive experiments belong elsewhere.',
  ].join('\n\n'),
  checks: [
    'Follow one test order to the payment system, warehouse and reports.',
    'Sign in with an ordinary account and confirm that the feature is absent.',
    'Verify that test records are purged on a schedule.',
  ],
  altText:
    'Customers use the off path and staff the on path of one production build; staff orders carry a test marker that routes them to a sandbox instead of payments, warehouse and revenue.',
  drawDiagram,
};

export default plate;
