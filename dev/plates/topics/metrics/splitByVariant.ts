import { drawArrow, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const EXPOSURE = 0.05;
const OFF_ERROR_PERCENT = 1;
const ON_ERROR_PERCENT = 5;
const ALERT_PERCENT = 2;
const BLENDED_PERCENT = (1 - EXPOSURE) * OFF_ERROR_PERCENT + EXPOSURE * ON_ERROR_PERCENT;
const BASELINE_Y = 192;
const POINTS_PER_PERCENT = 30;
const PANEL_WIDTH = 136;

function drawColumn(x: number, trafficShare: number, percent: number, fill: ColorName): Shape {
  const height = percent * POINTS_PER_PERCENT;
  return drawRectangle(
    { x, y: BASELINE_Y - height, width: trafficShare * PANEL_WIDTH, height },
    { fill, cornerRadius: 0 },
  );
}

function drawDiagram(): Shape[] {
  const alertY = BASELINE_Y - ALERT_PERCENT * POINTS_PER_PERCENT;
  const onX = 196 + (1 - EXPOSURE) * PANEL_WIDTH;
  return [
    drawText('blended', [20, 22], { isBold: true }),
    drawText('split by variant', [196, 22], { isBold: true }),
    drawText('height: error rate\nwidth:  traffic\narea:   errors\n(example)', [20, 64], {
      color: 'muted',
    }),
    drawColumn(20, 1, BLENDED_PERCENT, 'muted'),
    drawColumn(196, 1 - EXPOSURE, OFF_ERROR_PERCENT, 'safe'),
    drawColumn(onX, EXPOSURE, ON_ERROR_PERCENT, 'failure'),
    drawPath(`M 20 ${alertY} H 342`, { stroke: 'subject', isDashed: true }),
    drawText(`alert at ${ALERT_PERCENT}%`, [20, alertY - 11], { color: 'subject' }),
    drawText(`${BLENDED_PERCENT.toFixed(1)}%`, [88, 174], {
      color: 'background',
      fontSize: 15,
      isBold: true,
      anchor: 'middle',
    }),
    drawText(`off: ${OFF_ERROR_PERCENT}%`, [260, 177], {
      color: 'background',
      fontSize: 15,
      isBold: true,
      anchor: 'middle',
    }),
    drawText(`on: ${ON_ERROR_PERCENT}%`, [onX - 8, 54], {
      color: 'failure',
      fontSize: 15,
      isBold: true,
      anchor: 'end',
    }),
    drawText('five times\nthe rate', [onX - 8, 81], { color: 'failure', anchor: 'end' }),
    drawArrow([
      [163, 176],
      [189, 176],
    ]),
    drawPath(`M 20 197 v 4 h ${PANEL_WIDTH} v -4 M 196 197 v 4 H ${onX - 2} v -4`, {
      stroke: 'muted',
      strokeWidth: 1,
    }),
    drawPath(`M ${onX + 3.4} 197 v 8`, { stroke: 'failure', strokeWidth: 1 }),
    drawText('all traffic', [88, 215], { color: 'muted', anchor: 'middle' }),
    drawText('95%', [260, 215], { color: 'muted', anchor: 'middle' }),
    drawText('5%', [onX + 3.4, 215], { color: 'failure', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 62,
  title: 'Split every chart by variant',
  body: [
    'A service-wide rate is an average weighted by traffic, and early in a rollout the new path has almost no weight. Its trouble is spread across everybody else’s successful requests until it looks like an ordinary wobble.',
    'Put 5% of traffic on a path that fails 5% of the time, beside an old path that fails 1%. The total is 0.95 × 1% + 0.05 × 5% = 1.2%. An example alert at 2% stays silent until exposure passes 25%, although each affected user has been five times worse off from the start. Record the variant on the request when the flag is evaluated, then compare the two rates over the same minutes. Looking it up afterwards mislabels everyone whose assignment has since changed.',
  ].join('\n\n'),
  checks: [
    'Open the main dashboard and find one line per variant.',
    'Verify that timeouts and crashes carry the variant label too.',
    'Give the gap between variants its own alert, beside the one for the total.',
  ],
  altText:
    'A blended error rate of 1.2% sits below the alert line, while the same traffic split by variant shows a narrow column at 5%.',
  drawDiagram,
};

export default plate;
