import { drawArrow, drawLine, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { projectPoint } from '../../plot';
import type { Plot } from '../../plot';

interface FlagKind {
  name: string;
  outcome: string;
  x: number;
  y: number;
  width: number;
  color: ColorName;
  /** Illustrative exposure in percent, at equal intervals of the flag's lifetime. */
  exposures: number[];
}

const PANEL_HEIGHT = 82;
const FLAG_KINDS: FlagKind[] = [
  {
    name: 'release',
    outcome: 'remove at 100%',
    x: 62,
    y: 28,
    width: 112,
    color: 'subject',
    exposures: [0, 5, 10, 25, 50, 75, 100, 100],
  },
  {
    name: 'experiment',
    outcome: 'remove at end',
    x: 62,
    y: 116,
    width: 112,
    color: 'subject',
    exposures: [0, 50, 50, 50, 50, 50, 50, 0],
  },
  {
    name: 'entitlement',
    outcome: 'audit who has it',
    x: 180,
    y: 28,
    width: 164,
    color: 'safe',
    exposures: [10, 22, 16, 30, 42, 34, 48, 40, 56, 68, 54, 62, 76, 66, 80, 72, 88, 78],
  },
  {
    name: 'kill switch',
    outcome: 'keep and rehearse',
    x: 180,
    y: 116,
    width: 164,
    color: 'safe',
    exposures: Array.from({ length: 24 }, (_, index) => (index === 15 ? 0 : 100)),
  },
];

function drawFlagKind({ name, outcome, x, y, width, color, exposures }: FlagKind): Shape[] {
  const plot: Plot = {
    bounds: { x: x + 10, y: y + 28, width: width - 20, height: 28 },
    xRange: [0, exposures.length],
    yRange: [0, 100],
  };
  const stepPoints = exposures.flatMap((exposure, index) => [
    projectPoint(plot, index, exposure),
    projectPoint(plot, index + 1, exposure),
  ]);
  return [
    drawRectangle({ x, y, width, height: PANEL_HEIGHT }, { fill: 'panel', cornerRadius: 6 }),
    drawText(name, [x + 10, y + 14], { color, isBold: true, fontSize: 12 }),
    drawLine(stepPoints, { stroke: color, strokeWidth: 2 }),
    drawText(outcome, [x + 10, y + 70]),
  ];
}

function drawDiagram(): Shape[] {
  return [
    ...FLAG_KINDS.flatMap(drawFlagKind),
    drawArrow(
      [
        [54, 206],
        [54, 24],
      ],
      { stroke: 'muted' },
    ),
    drawArrow(
      [
        [54, 206],
        [346, 206],
      ],
      { stroke: 'muted' },
    ),
    drawText('changes', [12, 15], { isBold: true }),
    drawText('lines show exposure over time', [344, 15], { anchor: 'end', color: 'muted' }),
    drawText('often', [48, 69], { anchor: 'end', color: 'muted' }),
    drawText('rarely', [49, 157], { anchor: 'end', color: 'muted' }),
    drawText('weeks', [118, 221], { anchor: 'middle', color: 'muted' }),
    drawText('years', [248, 221], { anchor: 'middle', color: 'muted' }),
    drawText('lifetime', [346, 221], { anchor: 'end', isBold: true }),
  ];
}

const plate: PlateSource = {
  id: 94,
  title: 'Four kinds of flag',
  body: [
    'The same if statement does four different jobs, told apart by how long the flag lives and how often its setting changes. A release flag is adjusted every few days and is finished within weeks. An experiment is just as brief, but its split must hold still while the data comes in. A kill switch may wait years for a single use. An entitlement also lasts years, and changes whenever a customer buys or cancels.',
    'One policy cannot suit them all. A blanket limit of 90 days threatens the kill switch that you need, yet indulges a release flag that was done in ten. Tag each flag with its kind and set its expiry to match. Be wary of one that drifts across the chart: a release flag kept “just in case” has become a kill switch without the note, the drills or the tested fallback.',
  ].join('\n\n'),
  checks: [
    'See whether each flag’s change history has the shape that its kind predicts.',
    'Confirm that no running experiment has had its split edited.',
    'Split any flag that is doing two of these jobs at once.',
  ],
  altText:
    'Release flags, experiments, entitlements and kill switches are placed by lifetime and rate of change, each with a small trace of its exposure over time.',
  drawDiagram,
};

export default plate;
