import {
  drawArrow,
  drawArrowhead,
  drawBox,
  drawCircle,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { Shape } from '../../drawing';
import { drawPadlock } from '../../icons';
import type { PlateSource } from '../../plateSource';

const ROUTE_Y = 88;
const TIMELINE_Y = 196;
const GRANT_X = 34;
const WIDTH_PER_MINUTE = 3;
const GRANT_MINUTES = 60;
const SWITCH_OFF_MINUTES = 4;
const REVIEW_X = 300;

function drawBypass(): Shape[] {
  return [
    drawBox('on call', { x: 16, y: ROUTE_Y - 14, width: 68, height: 28 }, { stroke: 'line' }),
    drawPath(`M 88 ${ROUTE_Y} H 160 M 198 ${ROUTE_Y} H 256`, { stroke: 'muted', isDashed: true }),
    drawPadlock([179, ROUTE_Y], 'line'),
    drawText('usual approval', [179, ROUTE_Y + 26], { anchor: 'middle', color: 'muted' }),
    drawBox('flag off', { x: 260, y: ROUTE_Y - 14, width: 80, height: 28 }, { fill: 'safe' }),
    drawPath('M 50 72 C 70 24 268 24 297 67', { stroke: 'subject', strokeWidth: 2 }),
    drawArrowhead([290, 57], [300, 72], 'subject'),
    drawText('bypass: named, logged, announced', [179, 20], { anchor: 'middle', color: 'subject' }),
  ];
}

function drawAccessTimeline(): Shape[] {
  const grantWidth = GRANT_MINUTES * WIDTH_PER_MINUTE;
  const expiryX = GRANT_X + grantWidth;
  const switchOffX = GRANT_X + SWITCH_OFF_MINUTES * WIDTH_PER_MINUTE;
  return [
    drawRectangle(
      { x: GRANT_X, y: 164, width: grantWidth, height: TIMELINE_Y - 164 },
      { fill: 'panel', cornerRadius: 0 },
    ),
    drawPath(`M 16 ${TIMELINE_Y} H ${GRANT_X} V 164 H ${expiryX} V ${TIMELINE_Y} H 238`, {
      stroke: 'subject',
      strokeWidth: 2,
    }),
    drawPath(`M 236 ${TIMELINE_Y + 6} l 5 -12 m 1 12 l 5 -12 M 245 ${TIMELINE_Y} H 342`, {
      stroke: 'muted',
    }),
    drawText(`extra rights for ${GRANT_MINUTES} min`, [GRANT_X + grantWidth / 2, 152], {
      anchor: 'middle',
      color: 'subject',
    }),
    drawCircle([switchOffX, 181], 4, { fill: 'safe' }),
    drawText('02:14 switched off', [switchOffX + 10, 181], { color: 'safe' }),
    drawText('02:10\ngranted', [GRANT_X, 216], { anchor: 'middle', color: 'muted' }),
    drawText('03:10\nlapses', [expiryX, 216], { anchor: 'middle', color: 'muted' }),
    drawArrow([
      [REVIEW_X, ROUTE_Y + 17],
      [REVIEW_X, 152],
    ]),
    drawText('log', [REVIEW_X + 8, 128]),
    drawBox('review', { x: 260, y: 155, width: 80, height: 28 }, { fill: 'line', isBold: true }),
    drawPath(`M ${REVIEW_X} 183 V ${TIMELINE_Y}`),
    drawCircle([REVIEW_X, TIMELINE_Y], 3.5, { fill: 'line' }),
    drawText('next\nworking day', [REVIEW_X, 216], { anchor: 'middle', color: 'muted' }),
  ];
}

function drawDiagram(): Shape[] {
  return [...drawBypass(), ...drawAccessTimeline()];
}

const plate: PlateSource = {
  id: 106,
  title: 'Emergency access',
  body: [
    'Sooner or later a flag must change while everyone entitled to approve it is asleep. Without a sanctioned way round, responders either wait as the damage grows or borrow an administrator’s password. Design the bypass in advance: claimed under the responder’s own name, limited to flag changes, announced to the team automatically and withdrawn by a timer.',
    'An example night runs like this. Access is granted at 02:10, the failing feature is off at 02:14, and the rights lapse at 03:10 with nobody having to remember them. The scrutiny has only been postponed. On the next working day, someone who was not involved reads the log, settles whether the change stays, and records that decision. Keep the review free of blame, or the next responder will hesitate. If the bypass is used every week, the ordinary route is too slow and needs repair.',
  ].join('\n\n'),
  checks: [
    'Rehearse a request out of hours and note who is notified.',
    'Leave a session open past the timer and see that it has lost the rights.',
    'Match every use in the last quarter to a completed review.',
  ],
  altText:
    'A bypass arches over a locked approval step to switch a flag off, and a timeline shows the extra rights lapsing after 60 minutes, followed by a review the next working day.',
  drawDiagram,
};

export default plate;
