import {
  drawArrow,
  drawBox,
  drawCircle,
  drawLine,
  drawRectangle,
  drawText,
  getPolarPoint,
} from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const CENTER: Point = [112, 132];
const START_RADIUS = 32;
const RADIUS_PER_YEAR = 22;
const YEAR_COUNT = 3;
const DRILLS_PER_YEAR = 4;
const SAMPLES_PER_YEAR = 120;
const QUESTIONS = ['risk still real?', 'both paths pass?', 'owner still here?'];

/** The spiral makes one turn a year and crosses twelve o'clock at each review. */
function getSpiralPoint(years: number): Point {
  return getPolarPoint(CENTER, START_RADIUS + years * RADIUS_PER_YEAR, years * 360);
}

function drawDiagram(): Shape[] {
  const spiral = Array.from({ length: YEAR_COUNT * SAMPLES_PER_YEAR + 1 }, (_, index) =>
    getSpiralPoint(index / SAMPLES_PER_YEAR),
  );
  const drills = Array.from({ length: YEAR_COUNT * DRILLS_PER_YEAR }, (_, index) =>
    drawCircle(getSpiralPoint((index + 0.5) / DRILLS_PER_YEAR), 3.5, { fill: 'safe' }),
  );
  const reviews = Array.from({ length: YEAR_COUNT }, (_, index) => {
    const point = getSpiralPoint(index + 1);
    return [
      drawCircle(point, 9, { fill: 'subject' }),
      drawText(String(index + 1), point, { anchor: 'middle', color: 'background', isBold: true }),
    ];
  });
  const [exitX, exitY] = getSpiralPoint(YEAR_COUNT);
  return [
    drawLine(spiral, { strokeWidth: 2 }),
    drawCircle(getSpiralPoint(0), 3.5, { fill: 'line' }),
    drawArrow(
      [
        [exitX, exitY],
        [211, exitY],
      ],
      { stroke: 'failure', strokeWidth: 2 },
    ),
    drawText('any "no"', [164, exitY - 12], { anchor: 'middle', color: 'failure' }),
    drawBox(
      'repair it, or\nschedule cleanup',
      { x: 214, y: exitY - 19, width: 132, height: 38 },
      { stroke: 'failure' },
    ),
    ...drills,
    ...reviews.flat(),
    drawText('Kept on\npurpose', [CENTER[0] + 2, CENTER[1] + 2], {
      anchor: 'middle',
      isBold: true,
    }),
    drawRectangle({ x: 214, y: 70, width: 132, height: 112 }, { fill: 'panel', cornerRadius: 6 }),
    drawCircle([227, 86], 6, { fill: 'subject' }),
    drawText('yearly review', [239, 86], { color: 'subject', isBold: true }),
    ...QUESTIONS.map((question, index) => drawText(question, [221, 108 + index * 18])),
    drawText('all yes: go round', [221, 167], { color: 'subject' }),
    drawCircle([227, 200], 3.5, { fill: 'safe' }),
    drawText('quarterly drill', [239, 200], { color: 'safe' }),
    drawText('one turn = 1 year', [221, 219], { color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 98,
  title: 'Permanent flags',
  body: [
    'Some flags ought to stay, such as the switch that cuts off an unreliable supplier. Say so with a Keep permanent decision, choosing Keep on or Keep off. The expiry becomes a review date, proposed a year ahead, and the flag is labelled Kept on purpose. Its state may still read Cleanup pending, but the advice is to review it, beginning 14 days before that date.',
    'Permanence earns no discount on the score. With an owner and both paths passing, a switch at 0% or 100% levels off at 55: 40 for age and 15 for the rollout. That is Watch; a missed review lifts it to 75, which is Stale. Each year, ask whether the risk still exists, whether both paths work and whether the owner is still there. Three yeses buy another year. Once the supplier has gone, a Schedule cleanup decision ends the arrangement.',
  ].join('\n\n'),
  checks: [
    'Look up the switch’s latest use, in a drill or in earnest.',
    'Measure the fallback’s capacity against today’s traffic.',
    'Follow the kill-switch note step by step and correct what has moved.',
  ],
  altText:
    'A spiral makes one turn a year past quarterly drills and a yearly review of three questions, and at the third review a no leads out to repair or cleanup.',
  drawDiagram,
};

export default plate;
