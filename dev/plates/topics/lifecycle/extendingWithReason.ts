import { drawArrowhead, drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const AXIS_Y = 126;
const ORIGIN_X = 22;
const WIDTH_PER_DAY = 1.25;
const PLANNED_DAYS = 60;
const EXTENSIONS: { reason: string; fromDay: number; toDay: number; color: ColorName }[] = [
  { reason: '"audit ends\nin 3 weeks"', fromDay: PLANNED_DAYS, toDay: 90, color: 'safe' },
  { reason: '"nearly\nthere"', fromDay: 90, toDay: 150, color: 'subject' },
  { reason: '"need more time"', fromDay: 150, toDay: 240, color: 'failure' },
];
const FINAL_DAY = Math.max(...EXTENSIONS.map(({ toDay }) => toDay));

function getDayX(day: number): number {
  return ORIGIN_X + day * WIDTH_PER_DAY;
}

function drawExtension({ reason, fromDay, toDay, color }: (typeof EXTENSIONS)[number]): Shape[] {
  const startX = getDayX(fromDay);
  const endX = getDayX(toDay);
  const centerX = (startX + endX) / 2;
  const height = (toDay - fromDay) * 0.7 + 12;
  const baseY = AXIS_Y - 12;
  const isFirst = fromDay === PLANNED_DAYS;
  return [
    drawPath(
      `M ${startX + 3} ${AXIS_Y - 6} V ${baseY} A ${centerX - startX - 3} ${height} 0 0 1 ${endX - 3} ${baseY}`,
      { stroke: color, strokeWidth: 2 },
    ),
    drawArrowhead([endX - 3, baseY], [endX - 3, AXIS_Y - 5], color),
    drawText(`+${toDay - fromDay}`, [centerX, AXIS_Y - 18], {
      anchor: 'middle',
      color,
      isBold: true,
    }),
    drawText(reason, [isFirst ? centerX + 8 : centerX, baseY - height - 19], {
      anchor: isFirst ? 'end' : 'middle',
      color,
    }),
    drawRectangle(
      { x: startX + 1, y: 196, width: endX - startX - 1, height: 16 },
      { fill: color, cornerRadius: 2 },
    ),
  ];
}

function drawDiagram(): Shape[] {
  const milestones = [0, PLANNED_DAYS, ...EXTENSIONS.map(({ toDay }) => toDay)].flatMap((day) => [
    drawCircle([getDayX(day), AXIS_Y], 3.5, { fill: 'line' }),
    drawText(day === 0 ? 'day 0' : String(day), [getDayX(day) + (day === 0 ? 8 : 0), AXIS_Y + 15], {
      anchor: 'middle',
      color: 'muted',
    }),
  ]);
  const plannedBar = { x: ORIGIN_X, width: PLANNED_DAYS * WIDTH_PER_DAY, height: 16 };
  return [
    drawText('the expiry moves', [14, 20], { isBold: true }),
    drawPath(`M ${ORIGIN_X} ${AXIS_Y} H 342`),
    ...milestones,
    ...EXTENSIONS.flatMap(drawExtension),
    drawRectangle({ ...plannedBar, y: 168 }, { fill: 'line', cornerRadius: 2 }),
    drawText('planned life', [getDayX(PLANNED_DAYS) + 8, 176]),
    drawRectangle({ ...plannedBar, y: 196 }, { fill: 'line', cornerRadius: 2 }),
    drawText(`actual life: ${FINAL_DAY / PLANNED_DAYS} × the plan`, [getDayX(FINAL_DAY), 224], {
      anchor: 'end',
      color: 'failure',
    }),
  ];
}

const plate: PlateSource = {
  id: 96,
  title: 'Extending with a reason',
  body: [
    'Plans slip, and moving the date is better than living with one that has passed. Do it with an Extend expiry decision, which takes a later date and a rationale and saves them together. Changing the date in the editor leaves no entry in the log. A sound reason names what you are waiting for and when that will end, and the new date follows from it.',
    'Read a flag’s earlier extensions before granting another. This invented history begins with a 60-day plan and 30 more for an audit. Then the reasons grow vaguer as the requests grow longer, 60 days and then 90, until the flag has lived four times as long as intended. Extending an expired flag takes 20 points off its score without any work being done, though its age keeps counting. By the third request, ask whether to fund the cleanup or abandon the feature.',
  ].join('\n\n'),
  checks: [
    'Ask if the obstacle named last time still exists.',
    'Look for a deployed change or a rollout step since the previous extension.',
    'Run the tests of the idle path, which must now last longer.',
  ],
  altText:
    'An expiry hops along a timeline by 30, 60 and 90 days with ever vaguer reasons, stretching a planned life of 60 days to 240.',
  drawDiagram,
};

export default plate;
