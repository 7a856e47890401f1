import { drawArrowhead, drawCircle, drawPath, drawText, getPolarPoint } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import { drawPerson } from '../../icons';
import type { PlateSource } from '../../plateSource';

const STATE_RADIUS = 27;
const ON: Point = [66, 76];
const OFF: Point = [66, 178];
const CLOSED: Point = [244, 72];
const OPEN: Point = [314, 178];
const HALF_OPEN: Point = [174, 178];

function drawState(name: string, center: Point, color: ColorName): Shape[] {
  return [
    drawCircle(center, STATE_RADIUS, { fill: 'panel', stroke: color, strokeWidth: 2 }),
    drawText(name, center, { color, anchor: 'middle', isBold: true }),
  ];
}

/** Draws a curved arrow that leaves `source` at `bendDegrees` anticlockwise from the direct line. */
function drawTransition(source: Point, target: Point, bendDegrees: number): Shape[] {
  const deltaX = target[0] - source[0];
  const deltaY = target[1] - source[1];
  const degrees = (Math.atan2(deltaX, -deltaY) * 180) / Math.PI;
  const controlDistance = Math.hypot(deltaX, deltaY) / 2 / Math.cos((bendDegrees * Math.PI) / 180);
  const start = getPolarPoint(source, STATE_RADIUS + 3, degrees - bendDegrees);
  const control = getPolarPoint(source, controlDistance, degrees - bendDegrees);
  const end = getPolarPoint(target, STATE_RADIUS + 3, degrees + 180 + bendDegrees);
  return [
    drawPath(`M ${start.join(' ')} Q ${control.join(' ')} ${end.join(' ')}`),
    drawArrowhead(control, end),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawText('kill switch', [66, 24], { anchor: 'middle', fontSize: 12, isBold: true }),
    drawText('circuit breaker', [244, 24], { anchor: 'middle', fontSize: 12, isBold: true }),
    drawPath('M 130 16 V 226', { stroke: 'muted', strokeWidth: 1, isDashed: true }),
    ...drawState('on', ON, 'safe'),
    ...drawState('off', OFF, 'failure'),
    ...drawTransition(ON, OFF, 45),
    ...drawTransition(OFF, ON, 45),
    drawPerson([66, 127], 22, { fill: 'subject' }),
    drawText('a person decides', [66, 223], { color: 'subject', anchor: 'middle' }),
    ...drawState('closed', CLOSED, 'safe'),
    ...drawState('open', OPEN, 'failure'),
    ...drawState('half\nopen', HALF_OPEN, 'subject'),
    ...drawTransition(CLOSED, OPEN, 18),
    ...drawTransition(OPEN, HALF_OPEN, 16),
    ...drawTransition(HALF_OPEN, OPEN, 16),
    ...drawTransition(HALF_OPEN, CLOSED, 18),
    drawText('calls\nfail', [302, 104], { color: 'muted' }),
    drawText('trial\npasses', [188, 104], { color: 'muted', anchor: 'end' }),
    drawText('trial fails', [244, 153], { color: 'muted', anchor: 'middle' }),
    drawText('after 30 s', [244, 203], { color: 'muted', anchor: 'middle' }),
    drawText('a counter decides', [244, 223], { color: 'subject', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 26,
  title: 'Kill switch or circuit breaker',
  body: [
    'A circuit breaker counts failures and acts by itself. It might open when half of the last 20 calls fail, reject calls for 30 seconds, then go half-open and let a trial through. Success closes it; failure restarts the wait. The switch, by contrast, has just two states and moves only when a person moves it.',
    'They cover different trouble. The breaker reacts to timeouts within seconds, long before anyone has read an alert, but a pricing service that promptly returns the wrong price looks healthy to it. Recognising that takes judgement, and the remedy must stay in place until a fix ships. Use both on an important dependency, with the switch checked first, so that a successful trial call can never overrule a human decision to stop.',
  ].join('\n\n'),
  checks: [
    'With the switch off, verify that no trial calls leave the service.',
    'Show the switch and the breaker as separate signals on the dashboard.',
    'Trip one instance’s breaker and see whether the others open too.',
  ],
  altText:
    'A two-state kill switch moved by a person stands beside a circuit breaker that cycles automatically through closed, open and half-open.',
  drawDiagram,
};

export default plate;
