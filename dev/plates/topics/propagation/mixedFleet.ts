import { drawCircle, drawCrossMark, drawPolygon, drawText, getPolarPoint } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, drawCurve, projectPoint, sampleCurve } from '../../plot';
import type { Plot } from '../../plot';

const POLL_INTERVAL_SECONDS = 30;
const SNAPSHOT_SECONDS = [0, 10, 20, 30, 40];
/** Refresh order of each cell in the hexagonal cluster. The highest rank never refreshes. */
const REFRESH_RANK_ROWS = [
  [7, 2, 13],
  [15, 10, 5, 8],
  [0, 12, 16, 1, 14],
  [9, 4, 3, 11],
  [17, 6, 18],
];
const INSTANCE_COUNT = REFRESH_RANK_ROWS.flat().length;
const HEALTHY_COUNT = INSTANCE_COUNT - 1;
const CELL_PITCH = 11.6;
const PLOT: Plot = {
  bounds: { x: 47, y: 132, width: 264, height: 78 },
  xRange: [0, 40],
  yRange: [0, 0.5],
};

function getUpdatedCount(seconds: number): number {
  return (HEALTHY_COUNT * Math.min(seconds, POLL_INTERVAL_SECONDS)) / POLL_INTERVAL_SECONDS;
}

function getDisagreementProbability(seconds: number): number {
  const updatedShare = getUpdatedCount(seconds) / INSTANCE_COUNT;
  return 2 * updatedShare * (1 - updatedShare);
}

function drawInstance(center: Point, rank: number, seconds: number): Shape {
  const corners = Array.from({ length: 6 }, (_, index) => getPolarPoint(center, 5.4, index * 60));
  if (rank < getUpdatedCount(seconds)) return drawPolygon(corners, { fill: 'subject' });
  if (seconds >= POLL_INTERVAL_SECONDS) return drawCrossMark(center);
  return drawPolygon(corners, { stroke: 'muted', strokeWidth: 0.75 });
}

function drawSnapshot(seconds: number): Shape[] {
  const [x, y] = projectPoint(PLOT, seconds, getDisagreementProbability(seconds));
  const cells = REFRESH_RANK_ROWS.flatMap((ranks, row) =>
    ranks.map((rank, column) => {
      const center: Point = [
        x + (column - (ranks.length - 1) / 2) * CELL_PITCH,
        60 + (row - 2) * CELL_PITCH * Math.sin(Math.PI / 3),
      ];
      return drawInstance(center, rank, seconds);
    }),
  );
  return [
    ...cells,
    drawText(`${getUpdatedCount(seconds)}/${INSTANCE_COUNT}`, [x, 97], {
      anchor: 'middle',
      color: 'subject',
    }),
    drawCircle([x, y], 3.5, { fill: 'line' }),
  ];
}

function drawDiagram(): Shape[] {
  const residualPercent = Math.round(100 * getDisagreementProbability(POLL_INTERVAL_SECONDS));
  return [
    drawText('instances on the new value', [16, 20], { color: 'subject', isBold: true }),
    drawText('one is stuck', [342, 20], { anchor: 'end', color: 'failure' }),
    drawPolygon([...sampleCurve(PLOT, getDisagreementProbability), projectPoint(PLOT, 40, 0)], {
      fill: 'muted',
      fillOpacity: 0.16,
    }),
    drawAxes(
      PLOT,
      SNAPSHOT_SECONDS.map((seconds) => [seconds, `${seconds} s`]),
      [
        [0.25, '25%'],
        [0.5, '50%'],
      ],
    ),
    drawCurve(PLOT, getDisagreementProbability),
    drawCurve(PLOT, getDisagreementProbability, {
      stroke: 'failure',
      strokeWidth: 3,
      xRange: [POLL_INTERVAL_SECONDS, 40],
    }),
    ...SNAPSHOT_SECONDS.flatMap(drawSnapshot),
    drawText('chance that two\nrequests disagree', [151, 186], { anchor: 'middle' }),
    drawText(`stays at ${residualPercent}%`, [298, 178], { anchor: 'middle', color: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 54,
  title: 'A fleet changes one instance at a time',
  body: [
    'Instances refresh on separate timers, so after any change the fleet spends a while divided. A load balancer that picks instances at random can show a customer the new page, then the old one, then the new again. If a share p of instances has updated, two requests disagree with probability 2p(1 − p), which peaks at 50% when half have switched. Stable user bucketing cannot help, because the instances are applying different rules.',
    'Normally the split heals within one refresh interval. In the fleet drawn, 18 of 19 instances update within 30 seconds, but the last has a dead refresh thread and still passes its health check. That one straggler leaves about 10% of request pairs disagreeing indefinitely. Have each instance publish the version of the rules it holds, and regard a change as complete only when the oldest version in the fleet includes it.',
  ].join('\n\n'),
  checks: [
    'Chart the number of instances on each rules version.',
    'Alert when any instance lags by more than two refresh intervals.',
    'Load a form from an updated instance and submit it to one that is behind.',
  ],
  altText:
    'Five snapshots of 19 instances switching over 30 seconds, above a curve of request disagreement that peaks at 50% and stays at 10% because one instance is stuck.',
  drawDiagram,
};

export default plate;
