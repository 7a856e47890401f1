import { drawArrow, drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const DEPLOYS = [
  { day: 'Mon', x: 44 },
  { day: 'Tue', x: 104 },
  { day: 'Wed', x: 164 },
];
const RELEASE_X = 236;
const END_X = 340;
const CODE_BASELINE_Y = 100;
const PART_HEIGHT = 19;

function drawDiagram(): Shape[] {
  const parts = DEPLOYS.flatMap(({ day, x }, index) => {
    const y = CODE_BASELINE_Y - (index + 1) * PART_HEIGHT - 2;
    const height = PART_HEIGHT - 3;
    return [
      drawRectangle(
        { x, y, width: RELEASE_X - x - 3, height },
        { fill: 'panel', stroke: 'muted', strokeWidth: 1, cornerRadius: 2 },
      ),
      drawText(`part ${index + 1}`, [x + 6, y + height / 2]),
      drawRectangle(
        { x: RELEASE_X + 3, y, width: END_X - RELEASE_X - 3, height },
        { fill: 'subject', cornerRadius: 2 },
      ),
      drawCircle([x, CODE_BASELINE_Y + 4], 4, { fill: 'line' }),
      drawText(day, [x, CODE_BASELINE_Y + 19], { color: 'muted', anchor: 'middle' }),
    ];
  });
  const exposurePath = `M ${RELEASE_X} 202 v -14 h 34 v -18 h 34 v -26 H ${END_X}`;
  return [
    drawText('DEPLOY', [16, 24], { fontSize: 13, isBold: true }),
    drawText('code', [16, 40], { color: 'muted' }),
    drawText('dormant', [198, 28], { color: 'muted', anchor: 'middle' }),
    drawText('running', [290, 28], { color: 'subject', anchor: 'middle' }),
    drawArrow(
      [
        [16, 104],
        [342, 104],
      ],
      { stroke: 'muted', strokeWidth: 1 },
    ),
    ...parts,
    drawText('RELEASE', [16, 150], { color: 'subject', fontSize: 13, isBold: true }),
    drawText('users', [16, 166], { color: 'muted' }),
    drawPath(`M ${RELEASE_X} 20 V 186`, { stroke: 'subject', strokeWidth: 1, isDashed: true }),
    drawPath(`${exposurePath} V 202 Z`, { fill: 'subject', fillOpacity: 0.2 }),
    drawArrow(
      [
        [16, 202],
        [342, 202],
      ],
      { stroke: 'muted', strokeWidth: 1 },
    ),
    drawPath(`M 16 202 H ${RELEASE_X} ${exposurePath}`, { stroke: 'subject', strokeWidth: 2.5 }),
    drawText('nobody sees it', [140, 189], { anchor: 'middle' }),
    drawText('100%', [322, 133], { color: 'subject', anchor: 'middle' }),
    drawCircle([RELEASE_X, 202], 5, { fill: 'subject' }),
    drawText('Thu: flag on, no deploy', [RELEASE_X, 220], { color: 'subject', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 6,
  title: 'Deploy is not release',
  body: [
    'A deploy puts code on the machines; a release lets people use it. With a flag between the two, a large feature can travel to production in small, dormant pieces, and the launch date stops depending on the build pipeline. Here, three deploys deliver the feature before anyone sees it, and the release itself involves no deploy at all.',
    'Dormant does not mean harmless. Schema migrations, upgraded libraries and start-up code run whatever the flag says, and unreleased wording can be read in a downloaded bundle. There are also two histories to consult now. When errors climb on a Thursday and the last deploy was on Wednesday, the cause may be a flag change that woke code shipped on Monday.',
  ].join('\n\n'),
  checks: [
    'After each deploy, exercise the product with the flag off.',
    'Identify the parts of the change that execute outside the flag.',
    'Hold the release until every instance runs the final piece.',
  ],
  altText:
    'An upper timeline shows code accumulating over three deploys, while a lower one shows user exposure staying at zero until a later flag change.',
  drawDiagram,
};

export default plate;
