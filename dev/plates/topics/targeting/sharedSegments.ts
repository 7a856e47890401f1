import {
  drawArrowhead,
  drawBox,
  drawCircle,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const SOURCE: Point = [132, 120];
const TARGET_X = 206;
const FLAGS: { key: string; change: string; color: ColorName }[] = [
  { key: 'new_theme', change: 'on', color: 'safe' },
  { key: 'billing_v2', change: 'on', color: 'failure' },
  { key: 'bulk_delete', change: 'on', color: 'failure' },
  { key: 'live_sync', change: 'on', color: 'failure' },
  { key: 'new_search', change: 'on', color: 'failure' },
  { key: 'classic_export', change: 'off', color: 'failure' },
];

function drawDiagram(): Shape[] {
  const [sourceX, sourceY] = SOURCE;
  const flags = FLAGS.flatMap(({ key, change, color }, index) => {
    const y = index === 0 ? 44 : 62 + index * 30;
    return [
      drawPath(`M ${sourceX} ${sourceY} C 176 ${sourceY} 156 ${y} ${TARGET_X - 9} ${y}`, {
        stroke: color,
        isDashed: change === 'off',
      }),
      drawArrowhead([sourceX, y], [TARGET_X - 2, y], color),
      drawRectangle(
        { x: TARGET_X, y: y - 12, width: 138, height: 24 },
        { fill: 'panel', stroke: color, strokeWidth: 1 },
      ),
      drawText(key, [TARGET_X + 8, y]),
      drawText(change, [337, y], { color, anchor: 'end', isBold: true }),
    ];
  });
  return [
    drawText('one edit', [14, 44], { color: 'subject', fontSize: 14, isBold: true }),
    drawRectangle({ x: 14, y: 60, width: 118, height: 80 }, { fill: 'panel', stroke: 'line' }),
    drawText('segment: beta', [22, 74], { isBold: true }),
    drawPath('M 14 87 h 118', { strokeWidth: 1 }),
    drawText('volunteers', [35, 100], { color: 'muted' }),
    drawBox(
      '+ trial users',
      { x: 18, y: 110, width: 110, height: 21 },
      { fill: 'subject', isBold: true, cornerRadius: 2 },
    ),
    ...flags,
    drawCircle(SOURCE, 4, { fill: 'subject' }),
    drawText('intended', [TARGET_X, 21], { color: 'safe' }),
    drawText('also changed', [TARGET_X, 70], { color: 'failure' }),
    drawText('400 members', [14, 160], { color: 'muted' }),
    drawRectangle(
      { x: 14, y: 170, width: (118 * 400) / 12400, height: 10 },
      { fill: 'muted', cornerRadius: 1 },
    ),
    drawText('12,400 members', [14, 198], { color: 'subject' }),
    drawRectangle({ x: 14, y: 208, width: 118, height: 10 }, { fill: 'subject', cornerRadius: 1 }),
  ];
}

const plate: PlateSource = {
  id: 17,
  title: 'Shared segments',
  body: [
    'A segment is an audience defined once and referred to by many flags. It saves you from maintaining six copies of the same list, and it means that editing the segment changes six flags at the same instant. None of them ramps, and their own histories may show no change at all.',
    'Say the beta segment holds 400 volunteers, and someone adds 12,000 trial users to show them a new theme. They get the theme. They also get four unfinished features owned by other teams, and lose the classic export, whose rule reads “not in beta”. Review a segment edit as a release of its riskiest dependent flag. When only one feature needs the wider audience, add a rule to that flag and leave the definition alone.',
  ].join('\n\n'),
  checks: [
    'Before saving, list every flag that refers to the segment, negated uses included.',
    'Preview the member count before and after the edit.',
    'Notify the owners of dependent flags when membership rules change.',
  ],
  altText:
    'One line added to a beta segment fans out to six flags, turning on the intended one and four others and turning one off.',
  drawDiagram,
};

export default plate;
