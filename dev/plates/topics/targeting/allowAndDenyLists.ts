import { drawArrow, drawBox, drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Point, Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const ROLLOUT_CENTER: Point = [92, 98];
const ALLOW_CENTER: Point = [174, 88];
const DENY_CENTER: Point = [136, 156];
const PRECEDENCE: { label: string; color: ColorName }[] = [
  { label: '1 deny', color: 'failure' },
  { label: '2 allow', color: 'safe' },
  { label: '3 rollout', color: 'subject' },
  { label: '4 off', color: 'muted' },
];

function drawOpaqueSet(center: Point, radius: number, color: ColorName): Shape[] {
  return [
    drawCircle(center, radius, { fill: 'background' }),
    drawCircle(center, radius, { fill: color, fillOpacity: 0.28, stroke: color, strokeWidth: 2 }),
  ];
}

function drawDiagram(): Shape[] {
  const hiddenEdge: ShapeStyle = { strokeWidth: 1, isDashed: true };
  const precedence = PRECEDENCE.flatMap(({ label, color }, index) => {
    const y = 46 + index * 48;
    const box = drawBox(
      label,
      { x: 260, y, width: 84, height: 28 },
      { stroke: color, fill: 'panel' },
    );
    return index === 0
      ? [box]
      : [
          drawArrow(
            [
              [302, y - 18],
              [302, y - 3],
            ],
            { stroke: 'muted' },
          ),
          box,
        ];
  });
  return [
    drawRectangle(
      { x: 14, y: 14, width: 230, height: 212 },
      { stroke: 'muted', strokeWidth: 1, cornerRadius: 8 },
    ),
    ...drawOpaqueSet(ROLLOUT_CENTER, 66, 'subject'),
    ...drawOpaqueSet(ALLOW_CENTER, 54, 'safe'),
    ...drawOpaqueSet(DENY_CENTER, 54, 'failure'),
    drawCircle(ROLLOUT_CENTER, 66, { ...hiddenEdge, stroke: 'subject' }),
    drawCircle(ALLOW_CENTER, 54, { ...hiddenEdge, stroke: 'safe' }),
    drawText('rollout\nON', [76, 90], { anchor: 'middle', fontSize: 13, isBold: true }),
    drawText('allow\nON', [190, 74], { anchor: 'middle', fontSize: 13, isBold: true }),
    drawText('deny\nOFF', [138, 182], { anchor: 'middle', fontSize: 13, isBold: true }),
    drawText('others\nOFF', [48, 202], { anchor: 'middle', color: 'muted' }),
    drawCircle([167, 129], 4, { fill: 'line' }),
    drawPath('M 167 129 L 214 160 V 188', { strokeWidth: 1 }),
    drawText('on both\nOFF', [214, 204], { anchor: 'middle' }),
    drawText('precedence', [302, 26], { anchor: 'middle', isBold: true }),
    ...precedence,
  ];
}

const plate: PlateSource = {
  id: 14,
  title: 'Allow lists and deny lists',
  body: [
    'An allow list forces a feature on for named IDs, and a deny list forces it off. Eventually an ID appears in both: sales adds a customer to the preview, then support excludes them after a damaged export. Let deny win, because wrongly withholding a feature is usually the cheaper error. The resulting audience is the allow list plus the rollout, minus the deny list.',
    'Lists take no notice of the percentage. Turning a rollout down to 0% leaves every allowed account enabled, which is an unpleasant discovery during an incident, and 100% still omits everyone denied. Only a master switch evaluated ahead of both lists stops the feature outright. Entries also outlive their reasons, so store who asked for each one and when it can go.',
  ].join('\n\n'),
  checks: [
    'Put a test ID on both lists and see which prevails.',
    'Turn the master switch off and try an allowed account.',
    'List stable IDs, since e-mail addresses change.',
  ],
  altText:
    'Overlapping circles for the rollout, allow list and deny list show the deny list overriding both others, beside the order in which they are checked.',
  drawDiagram,
};

export default plate;
