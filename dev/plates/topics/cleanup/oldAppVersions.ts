import { drawBox, drawCircle, drawPath, drawPolygon, drawRectangle, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, drawCurve, projectPoint } from '../../plot';
import type { Plot } from '../../plot';

const UPDATE_GROUPS = [
  { percent: 90, meanDelayWeeks: 2 },
  { percent: 10, meanDelayWeeks: 12 },
];
const THRESHOLD_PERCENT = 99;
const EARLY_WEEK = 8;
const PLOT: Plot = {
  bounds: { x: 44, y: 38, width: 298, height: 168 },
  xRange: [0, 36],
  yRange: [0, 100],
};
const INSET: Plot = {
  bounds: { x: 122, y: 82, width: 212, height: 112 },
  xRange: [7, 36],
  yRange: [91, 100],
};

function getAdoptionPercent(week: number): number {
  return UPDATE_GROUPS.reduce(
    (total, { percent, meanDelayWeeks }) =>
      total + percent * (1 - Math.exp(-week / meanDelayWeeks)),
    0,
  );
}

function findRemovalWeek(): number {
  let week = 0;
  while (getAdoptionPercent(week) < THRESHOLD_PERCENT) week += 1;
  return week;
}

function drawInset(): Shape[] {
  const removalWeek = findRemovalWeek();
  const removalPoint = projectPoint(INSET, removalWeek, getAdoptionPercent(removalWeek));
  const earlyPoint = projectPoint(INSET, EARLY_WEEK, getAdoptionPercent(EARLY_WEEK));
  return [
    drawRectangle(INSET.bounds, { fill: 'panel', stroke: 'line', strokeWidth: 1, cornerRadius: 0 }),
    drawCurve(INSET, () => THRESHOLD_PERCENT, { stroke: 'safe', strokeWidth: 1, isDashed: true }),
    drawText(`${THRESHOLD_PERCENT}%`, [128, 104], { color: 'safe' }),
    drawCurve(INSET, getAdoptionPercent, { stroke: 'subject' }),
    drawCircle(earlyPoint, 4, { fill: 'failure' }),
    drawText(
      `week ${EARLY_WEEK}: ${(100 - getAdoptionPercent(EARLY_WEEK)).toFixed(1)}% still ask`,
      [earlyPoint[0] + 10, earlyPoint[1] + 8],
      { color: 'failure' },
    ),
    drawPath(`M ${removalPoint.join(' ')} v 22`, { stroke: 'safe' }),
    drawCircle(removalPoint, 4, { fill: 'safe' }),
    drawBox(
      `week ${removalWeek}:\nremove`,
      { x: removalPoint[0] - 35, y: 114, width: 70, height: 34 },
      { fill: 'safe', isBold: true },
    ),
  ];
}

function drawDiagram(): Shape[] {
  const [left, top] = projectPoint(PLOT, INSET.xRange[0], INSET.yRange[1]);
  const [right, bottom] = projectPoint(PLOT, INSET.xRange[1], INSET.yRange[0]);
  const { x, y, width } = INSET.bounds;
  return [
    drawText('users on a flag-free app (example)', [14, 19], { isBold: true }),
    drawAxes(
      PLOT,
      [
        [0, '0'],
        [8, '8'],
        [18, 'week 18'],
        [28, '28'],
        [36, '36'],
      ],
      [
        [50, '50%'],
        [100, '100%'],
      ],
    ),
    drawPolygon(
      [
        [left, bottom],
        [right, bottom],
        [x + width, y],
        [x, y],
      ],
      { fill: 'line', fillOpacity: 0.1 },
    ),
    drawRectangle(
      { x: left, y: top, width: right - left, height: bottom - top },
      { strokeWidth: 1, cornerRadius: 0 },
    ),
    drawText('magnified', [226, 68], { color: 'muted', anchor: 'middle' }),
    drawCurve(PLOT, getAdoptionPercent, { stroke: 'subject', strokeWidth: 2.5 }),
    ...drawInset(),
  ];
}

const plate: PlateSource = {
  id: 88,
  title: 'Old app versions set the date',
  body: [
    'Removing a check from a mobile app removes it only from the next release. Installed copies go on asking, and their owners decide when that ends. Adoption has two speeds: automatic updates arrive within weeks, while old devices and full disks take months.',
    'The example model has 90% of users updating with a mean delay of two weeks and 10% with a mean of twelve. The early surge suggests that the job is nearly done, but at week 8 almost 7% remain, and the share does not fall below 1% until week 28. Among 400,000 active users, even that is 4,000 people. Agree on the acceptable remainder and on what they will see. Until then, serve the final value as a constant, or bring the date forward by enforcing a minimum version.',
  ].join('\n\n'),
  checks: [
    'Chart active users by version over a month, so that occasional visitors count.',
    'Open the oldest supported build with the key absent.',
    'Test the forced-update screen on a device that cannot update.',
  ],
  altText:
    'An adoption curve rises quickly and then flattens; a magnified inset shows it reaching the 99% removal threshold only in week 28.',
  drawDiagram,
};

export default plate;
