import { drawArrow, drawSector, drawText, getPolarPoint } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const CENTER: Point = [179, 198];
const RINGS = [
  { audience: 'all (200,000)', finding: 'load, old data', radii: [130, 168], fillOpacity: 0.05 },
  { audience: 'beta (5,000)', finding: 'odd devices', radii: [90, 128], fillOpacity: 0.13 },
  { audience: 'staff (200)', finding: 'unclear steps', radii: [50, 88], fillOpacity: 0.24 },
] as const;
const TEAM_RADIUS = 48;

function drawDiagram(): Shape[] {
  const [centerX, centerY] = CENTER;
  const rings = RINGS.flatMap(({ audience, finding, radii, fillOpacity }) => {
    const labelY = centerY - radii[0] - 16;
    return [
      drawSector(CENTER, radii, [-90, 90], {
        fill: 'subject',
        fillOpacity,
        stroke: 'subject',
        strokeWidth: 1,
      }),
      drawText(audience, [centerX, labelY - 6], { anchor: 'middle', isBold: true }),
      drawText(finding, [centerX, labelY + 8], { anchor: 'middle', color: 'subject' }),
      drawArrow([
        getPolarPoint(CENTER, radii[0] - 1, 68),
        getPolarPoint(CENTER, radii[0] + 24, 68),
      ]),
      drawArrow([
        getPolarPoint(CENTER, radii[0] - 1, -68),
        getPolarPoint(CENTER, radii[0] + 24, -68),
      ]),
    ];
  });
  return [
    drawSector(CENTER, [0, TEAM_RADIUS], [-90, 90], { fill: 'subject' }),
    ...rings,
    drawText('team (8)', [centerX, centerY - 28], {
      anchor: 'middle',
      color: 'background',
      isBold: true,
    }),
    drawText('crashes', [centerX, centerY - 14], { anchor: 'middle', color: 'background' }),
    drawText('who gets it', [14, 20], { isBold: true }),
    drawText('what they find', [344, 20], { color: 'subject', anchor: 'end' }),
    drawArrow(
      [
        [centerX, 208],
        [346, 208],
      ],
      { stroke: 'muted', strokeWidth: 1 },
    ),
    drawText('outward: more realistic', [346, 222], { color: 'muted', anchor: 'end' }),
    drawArrow(
      [
        [12, 208],
        [centerX - 10, 208],
      ],
      { stroke: 'muted', strokeWidth: 1 },
    ),
    drawText('inward: more forgiving', [12, 222], { color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 5,
  title: 'Deployment rings',
  body: [
    'Rings order an audience by its tolerance for breakage. The team that built the feature goes first, then other staff, then customers who volunteered, then everybody. Each ring includes those inside it. Near the centre, people can describe a bug precisely and will forgive it; further out, they simply leave.',
    'Unlike a percentage, a ring is not a random sample. Staff tend to have recent phones, fast networks and small test accounts, and volunteers enjoy change. With the example sizes shown, an import screen could satisfy 200 colleagues for a fortnight and still time out for the first customer with ten years of records. Use the inner rings to find defects, draw no conclusions from them about demand, and enter the outermost with a percentage ramp.',
  ].join('\n\n'),
  checks: [
    'List the devices, languages and account sizes absent from the inner rings.',
    'Give each ring a way to report a problem from inside the feature.',
    'Leave the beta as a volunteer would, and see the feature go.',
  ],
  altText:
    'Four concentric audiences widen from a team of 8 through staff and beta customers to 200,000 users, each revealing a different kind of problem.',
  drawDiagram,
};

export default plate;
