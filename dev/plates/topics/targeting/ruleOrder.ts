import { drawPath, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const POINTS_PER_USER = 0.06;
const STREAM_X = 20;
const STREAM_TOP = 32;
const BEND_RADIUS = 8;
const OUTLET_X = 256;
const RULES: {
  condition: string;
  userCount: number;
  result: string;
  color: ColorName;
  y: number;
}[] = [
  { condition: 'rule 1: plan is Pro', userCount: 300, result: 'on', color: 'subject', y: 52 },
  { condition: 'rule 2: country is DE', userCount: 140, result: 'off', color: 'muted', y: 116 },
  { condition: 'rule 3: bucket < 25', userCount: 140, result: 'on', color: 'subject', y: 156 },
  { condition: 'default: the rest', userCount: 420, result: 'off', color: 'muted', y: 198 },
];
const MISROUTED_USER_COUNT = 60;
/** The outer edge of the first rule's band, along which the misrouted users are drawn. */
const FIRST_BAND = { left: 62, bottom: 70, outerRadius: 26 };

/** Draws a band that descends from `left` and turns right, with its upper edge at `top`. */
function drawBand(
  left: number,
  top: number,
  width: number,
  fill: ColorName,
  innerRadius = BEND_RADIUS,
): Shape {
  const outerRadius = innerRadius + width;
  const pathData = [
    `M ${left} ${STREAM_TOP} V ${top - innerRadius}`,
    `a ${outerRadius} ${outerRadius} 0 0 0 ${outerRadius} ${outerRadius}`,
    `H ${OUTLET_X} v ${-width} H ${left + outerRadius}`,
    `a ${innerRadius} ${innerRadius} 0 0 1 ${-innerRadius} ${-innerRadius}`,
    `V ${STREAM_TOP} Z`,
  ];
  return drawPath(pathData.join(' '), { fill, stroke: 'background', strokeWidth: 1 });
}

function drawDiagram(): Shape[] {
  const bands = RULES.flatMap(({ condition, userCount, result, color, y }, index) => {
    const remainingCount = RULES.slice(index + 1).reduce((sum, rule) => sum + rule.userCount, 0);
    const width = userCount * POINTS_PER_USER;
    return [
      drawBand(STREAM_X + remainingCount * POINTS_PER_USER, y, width, color),
      drawText(condition, [100, y - 10]),
      drawText(`${userCount} ${result}`, [OUTLET_X + 10, y + width / 2], {
        color,
        fontSize: 14,
        isBold: true,
      }),
    ];
  });
  const misroutedWidth = MISROUTED_USER_COUNT * POINTS_PER_USER;
  return [
    drawText('1,000 users', [STREAM_X, 20], { isBold: true }),
    ...bands,
    drawBand(
      FIRST_BAND.left,
      FIRST_BAND.bottom - misroutedWidth,
      misroutedWidth,
      'failure',
      FIRST_BAND.outerRadius - misroutedWidth,
    ),
    drawPath('M 106 70 v 13 h 6', { stroke: 'failure', strokeWidth: 1 }),
    drawText(`${MISROUTED_USER_COUNT} in DE never reach rule 2`, [117, 83], { color: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 11,
  title: 'Rule order: first match wins',
  body: [
    'Targeting rules are read from the top, and evaluation stops at the first that matches. A rule therefore sees only the people whom everything above it passed over. Its position is part of its meaning, and dragging it up or down is a behaviour change although no condition was edited.',
    'Of 1,000 imagined users, 200 are in Germany, where the feature is not yet approved. The first rule enables it for 300 Pro customers. Sixty of those are German, and they leave the cascade before the rule meant to exclude them, which catches just 140. The 25% rule then draws on the remaining 560. In all, 440 users have the feature. Put prohibitions first, named audiences next and percentages last.',
  ].join('\n\n'),
  checks: [
    'Evaluate a user who matches two rules with opposite results.',
    'Log which rule decided each evaluation.',
    'Investigate any rule that has matched nobody for a week.',
  ],
  altText:
    'A stream of 1,000 users passes three rules in turn, and 60 German users are switched on by the first rule before the second can exclude them.',
  drawDiagram,
};

export default plate;
