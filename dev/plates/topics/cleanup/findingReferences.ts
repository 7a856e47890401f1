import {
  drawCircle,
  drawLine,
  drawPath,
  drawRectangle,
  drawText,
  getPolarPoint,
} from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const LENS_CENTER: Point = [98, 104];
const LENS_RADIUS = 76;
const LINE_WIDTHS = [30, 22, 34, 18, 28, 32, 20, 26];
const REPOSITORY_FILES = [
  { name: 'code', x: 46, matchingLines: [0, 2, 3, 5, 7] },
  { name: 'tests', x: 102, matchingLines: [1, 2, 4, 6] },
];
const OTHER_SOURCES = [
  { name: 'dashboards', count: 4, icon: 'm -10 -9 v 18 h 20 m -17 -4 l 5 -7 l 4 4 l 7 -9' },
  {
    name: 'deploy config',
    count: 3,
    icon: 'm -10 -6 h 20 m -20 6 h 20 m -20 6 h 20 m -14 -15 v 6 m 9 0 v 6 m -6 0 v 6',
  },
  { name: 'other repos', count: 3, icon: 'm -10 -8 h 7 l 3 3 h 10 v 13 h -20 Z' },
  {
    name: 'runbooks',
    count: 2,
    icon: 'm 0 -6 q -5 -4 -11 -2 v 15 q 6 -2 11 2 q 5 -4 11 -2 v -15 q -6 -2 -11 2 v 15',
  },
  { name: 'alerts', count: 1, icon: 'm -9 6 l 3 -4 v -5 a 6 6 0 0 1 12 0 v 5 l 3 4 Z m 7 4 h 4' },
];

function drawFile({ name, x, matchingLines }: (typeof REPOSITORY_FILES)[number]): Shape[] {
  return [
    drawRectangle(
      { x, y: 62, width: 48, height: 76 },
      { fill: 'background', stroke: 'muted', strokeWidth: 1 },
    ),
    ...LINE_WIDTHS.map((width, index) =>
      drawPath(
        `M ${x + 7} ${72 + index * 8} h ${width}`,
        matchingLines.includes(index)
          ? { stroke: 'subject', strokeWidth: 4 }
          : { stroke: 'muted', strokeWidth: 1 },
      ),
    ),
    drawText(name, [x + 24, 149], { anchor: 'middle' }),
  ];
}

function drawOtherSource(
  { name, count, icon }: (typeof OTHER_SOURCES)[number],
  index: number,
): Shape[] {
  const y = 30 + index * 37;
  const x = 216;
  return [
    drawPath(`M ${x} ${y} ${icon}`),
    drawText(name, [x + 22, y - 5]),
    ...Array.from({ length: count }, (_, markIndex) =>
      drawPath(`M ${x + 24 + markIndex * 25} ${y + 9} h 17`, { stroke: 'failure', strokeWidth: 4 }),
    ),
  ];
}

function drawDiagram(): Shape[] {
  const foundCount = REPOSITORY_FILES.flatMap((file) => file.matchingLines).length;
  const missedCount = OTHER_SOURCES.reduce((total, { count }) => total + count, 0);
  return [
    drawLine(
      [
        getPolarPoint(LENS_CENTER, LENS_RADIUS + 4, 215),
        getPolarPoint(LENS_CENTER, LENS_RADIUS + 50, 215),
      ],
      { stroke: 'line', strokeWidth: 9 },
    ),
    drawCircle(LENS_CENTER, LENS_RADIUS, { fill: 'panel', stroke: 'line', strokeWidth: 4 }),
    drawText('main repo', [LENS_CENTER[0], 49], { isBold: true, anchor: 'middle' }),
    ...REPOSITORY_FILES.flatMap(drawFile),
    ...OTHER_SOURCES.flatMap(drawOtherSource),
    drawText(`${foundCount} found`, [104, 214], {
      color: 'subject',
      fontSize: 17,
      isBold: true,
      anchor: 'middle',
    }),
    drawText(`${missedCount} missed`, [206, 214], { color: 'failure', fontSize: 17, isBold: true }),
  ];
}

const plate: PlateSource = {
  id: 85,
  title: 'Finding every reference',
  body: [
    'A search of the main repository finds the references that the author remembers. Over its life, a key is also copied into deployment settings, other teams’ services, saved queries and incident runbooks. No compiler connects these to the flag.',
    'The audit sketched here turns up 22 mentions, only nine of them in the repository. The others fail quietly. An alert filtered on the on variant stops receiving data once the label disappears, and so never fires again. A runbook sends the responder to a switch that does nothing. Search each system for the key in all its spellings, including the constant that wraps it and the upper-case environment variable. Rewrite alerts before the code ships, and leave historical records alone, since they explain old charts.',
  ].join('\n\n'),
  checks: [
    'Export dashboards and alert rules as text and search the export.',
    'Inspect other flags for prerequisites that name this one.',
    'Group recent evaluations by calling service to expose unknown readers.',
  ],
  altText:
    'A magnifying glass over one repository finds 9 references to a flag, while 13 more lie outside it in configuration, dashboards, alerts, runbooks and other repositories.',
  drawDiagram,
};

export default plate;
