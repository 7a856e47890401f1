import { drawArrow, drawCircle, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import { drawDatabase } from '../../icons';
import type { PlateSource } from '../../plateSource';

const FLAG_X = 134;
const PERMISSION_X = 246;
const ADMIN_Y = 76;
const EMPLOYEE_Y = 124;
const DIRECT_CALL_Y = 188;

function drawAccessCheck(x: number, top: number, bottom: number, fill: ColorName): Shape[] {
  const gapRadius = 9;
  return [
    drawRectangle(
      { x: x - 4, y: top, width: 8, height: ADMIN_Y - gapRadius - top },
      { fill, cornerRadius: 2 },
    ),
    drawRectangle(
      { x: x - 4, y: ADMIN_Y + gapRadius, width: 8, height: bottom - ADMIN_Y - gapRadius },
      { fill, cornerRadius: 2 },
    ),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawRectangle(
      { x: 12, y: 14, width: 166, height: 136 },
      { stroke: 'muted', strokeWidth: 1, isDashed: true, cornerRadius: 10 },
    ),
    drawRectangle(
      { x: 200, y: 14, width: 146, height: 212 },
      { fill: 'panel', fillOpacity: 0.7, cornerRadius: 10 },
    ),
    drawText('APP', [22, 30], { color: 'muted' }),
    drawText('SERVER', [336, 212], { color: 'muted', anchor: 'end' }),
    drawText('flag', [FLAG_X, 30], { color: 'subject', anchor: 'middle', isBold: true }),
    drawText('permission', [PERMISSION_X, 30], { color: 'safe', anchor: 'middle', isBold: true }),
    ...drawAccessCheck(FLAG_X, 42, 142, 'subject'),
    ...drawAccessCheck(PERMISSION_X, 42, 218, 'safe'),
    drawText('administrator', [22, ADMIN_Y - 13]),
    drawArrow(
      [
        [24, ADMIN_Y],
        [285, ADMIN_Y],
      ],
      { strokeWidth: 2 },
    ),
    drawDatabase(
      [310, ADMIN_Y],
      { width: 44, height: 36, segmentCount: 3 },
      { fill: 'panel', stroke: 'line' },
    ),
    drawText('payroll', [310, 114], { anchor: 'middle' }),
    drawText('employee', [22, EMPLOYEE_Y - 13]),
    drawArrow(
      [
        [24, EMPLOYEE_Y],
        [FLAG_X - 7, EMPLOYEE_Y],
      ],
      { strokeWidth: 2, stroke: 'muted' },
    ),
    drawText('no button', [58, EMPLOYEE_Y + 14], { color: 'subject' }),
    drawArrow(
      [
        [24, EMPLOYEE_Y],
        [24, DIRECT_CALL_Y],
        [PERMISSION_X - 7, DIRECT_CALL_Y],
      ],
      { stroke: 'failure', strokeWidth: 2 },
    ),
    ...[ADMIN_Y, EMPLOYEE_Y].map((y) => drawCircle([24, y], 4, { fill: 'line' })),
    drawText('calls the API directly', [36, DIRECT_CALL_Y - 13], { color: 'failure' }),
    drawText('and never meets the flag', [36, DIRECT_CALL_Y + 14], { color: 'failure' }),
    drawText('403 refused', [258, DIRECT_CALL_Y], { color: 'safe', isBold: true }),
  ];
}

const plate: PlateSource = {
  id: 20,
  title: 'Flags are not authorisation',
  body: [
    'A flag answers “is this feature available yet?” and a permission answers “may this person do this to that record?” Hiding a button deals with the first question only. Anything evaluated in a browser or on a phone is under its owner’s control, and the endpoint behind the button can be called without the app.',
    'A payroll export, say, is shown only to a segment of administrators. If the endpoint assumes that all callers came through that screen, any signed-in employee can download the file. Moving the flag to the server is not enough: it may be cached, and one day it will be set to 100% or removed during cleanup, taking the protection with it. Keep a separate permission check on every request, based on identity that the server has verified.',
  ].join('\n\n'),
  checks: [
    'With a test account that lacks the role, call your endpoint and expect a refusal.',
    'Repeat with the flag forced on.',
    'Look for customer lists or secrets in flag data sent to clients.',
  ],
  altText:
    'A client flag stops only requests made through the app, while a direct call goes round it and is refused by the server’s permission check.',
  drawDiagram,
};

export default plate;
