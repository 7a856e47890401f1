import { drawArrow, drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const ZONE_X = 86;
const ZONE_WIDTH = 64;
const ZONE_TOP = 52;
const ZONE_BOTTOM = 196;
const GATE_HALF_HEIGHT = 9;
const ZONES: { name: string; color: ColorName }[] = [
  { name: 'dev', color: 'line' },
  { name: 'staging', color: 'line' },
  { name: 'reduce', color: 'safe' },
  { name: 'increase', color: 'subject' },
];
const ROLES = [
  { name: 'any\nengineer', zoneCount: 1, y: 70 },
  { name: 'QA', zoneCount: 2, y: 106 },
  { name: 'on call', zoneCount: 3, y: 142 },
  { name: 'flag\nowner', zoneCount: 4, y: 178 },
];

/** Draws the zone's left boundary, with an opening for each role that may enter. */
function drawBoundary(zoneIndex: number): Shape {
  const x = ZONE_X + zoneIndex * ZONE_WIDTH;
  const openings = ROLES.filter(({ zoneCount }) => zoneCount > zoneIndex).map(
    ({ y }) => `V ${y - GATE_HALF_HEIGHT} M ${x} ${y + GATE_HALF_HEIGHT}`,
  );
  return drawPath(`M ${x} ${ZONE_TOP} ${openings.join(' ')} V ${ZONE_BOTTOM}`, {
    strokeWidth: 1 + zoneIndex * 1.4,
  });
}

function drawDiagram(): Shape[] {
  const zones = ZONES.flatMap(({ name, color }, index) => {
    const x = ZONE_X + index * ZONE_WIDTH;
    return [
      drawRectangle(
        { x, y: ZONE_TOP, width: ZONE_WIDTH, height: ZONE_BOTTOM - ZONE_TOP },
        { fill: 'muted', fillOpacity: 0.05 + index * 0.06, cornerRadius: 0 },
      ),
      drawText(name, [x + ZONE_WIDTH / 2, 41], { anchor: 'middle', color, isBold: true }),
    ];
  });
  const roles = ROLES.flatMap(({ name, zoneCount, y }) => {
    const color = ZONES[zoneCount - 1]?.color ?? 'line';
    return [
      drawText(name, [14, y], { color }),
      drawArrow(
        [
          [74, y],
          [ZONE_X + zoneCount * ZONE_WIDTH - 8, y],
        ],
        { stroke: color, strokeWidth: 2 },
      ),
    ];
  });
  const productionX = ZONE_X + 2 * ZONE_WIDTH;
  const approvalX = ZONE_X + 3 * ZONE_WIDTH;
  return [
    ...zones,
    ...ZONES.map((_, index) => drawBoundary(index)),
    ...roles,
    drawPath(`M ${productionX + 2} 29 v -10 h 20 M 340 29 v -10 h -20`, {
      stroke: 'muted',
      strokeWidth: 1,
    }),
    drawText('production', [approvalX, 19], { anchor: 'middle', isBold: true }),
    drawCircle([approvalX, 178], 10, { fill: 'subject' }),
    drawText('+1', [approvalX, 178], { anchor: 'middle', color: 'background', isBold: true }),
    drawText('needs a second\napprover', [approvalX, 216], { anchor: 'middle', color: 'subject' }),
    drawText('example policy', [14, 216], { color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 104,
  title: 'Who may change what',
  body: [
    'Editing a production flag alters what customers get, without passing through code review or the build. Rights should therefore narrow as the audience widens. In one workable policy, any engineer edits development, QA also controls staging, and production is split by direction: whoever is on call may reduce exposure alone, while an increase takes the owner and an approver.',
    'The split keeps the protective move quick. It needs exceptions where going back is the dangerous direction, such as a half-finished data migration. Count targeting rules, shared segments and automation tokens as well, since a person barred from the percentage may reach the same users by editing a segment. FlagDocket has no sign-in or permission levels, and the role on a decision is simply what was entered. Only your flag service can enforce these rights.',
  ].join('\n\n'),
  checks: [
    'With a QA account, try to edit a harmless production flag; the attempt should fail.',
    'Confirm that everyone on the on-call rota can reduce a rollout unaided.',
    'List the automation tokens that can write to production, and who holds each.',
  ],
  altText:
    'Four roles travel through thickening walls: any engineer reaches development, QA staging, on call can reduce production, and only the owner with an approver can increase it.',
  drawDiagram,
};

export default plate;
