import { drawArrow, drawLine, drawPath, drawPolygon, drawText } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import { drawAxes, projectPoint } from '../../plot';
import type { Plot } from '../../plot';
import type { PlateSource } from '../../plateSource';

const PLOT: Plot = {
  bounds: { x: 20, y: 38, width: 320, height: 160 },
  xRange: [0, 12],
  yRange: [0, 100],
};
const STAGES = [
  { percent: 1, startDay: 0, endDay: 2, check: 'crashes' },
  { percent: 5, startDay: 2, endDay: 4, check: 'errors' },
  { percent: 25, startDay: 4, endDay: 7, check: 'latency' },
  { percent: 50, startDay: 7, endDay: 10, check: 'capacity' },
  { percent: 100, startDay: 10, endDay: 12 },
];

function drawGate([x, y]: Point): Shape {
  return drawPath(`M ${x} ${y - 6} l 6 6 l -6 6 l -6 -6 Z`, { fill: 'safe', stroke: 'background' });
}

function drawDiagram(): Shape[] {
  const steps = STAGES.flatMap(({ percent, startDay, endDay }) => [
    projectPoint(PLOT, startDay, percent),
    projectPoint(PLOT, endDay, percent),
  ]);
  const annotations = STAGES.flatMap(({ percent, startDay, endDay, check }) => {
    const [x, y] = projectPoint(PLOT, (startDay + endDay) / 2, percent);
    const percentLabel = drawText(`${percent}%`, [x, y - (check ? 32 : 14)], {
      color: 'subject',
      fontSize: 14,
      anchor: 'middle',
      isBold: true,
    });
    if (!check) return [percentLabel];
    return [
      percentLabel,
      drawText(check, [x, y - 15], { color: 'safe', anchor: 'middle' }),
      drawGate(projectPoint(PLOT, endDay, percent)),
    ];
  });
  return [
    drawPolygon([...steps, projectPoint(PLOT, 12, 0), projectPoint(PLOT, 0, 0)], {
      fill: 'subject',
      fillOpacity: 0.18,
    }),
    drawAxes(
      PLOT,
      STAGES.map(({ startDay }) => [startDay, String(startDay)]),
    ),
    drawLine(steps, { stroke: 'subject', strokeWidth: 2.5 }),
    ...annotations,
    drawArrow(
      [
        [210, 146],
        [284, 146],
      ],
      { isBidirectional: true, strokeWidth: 1 },
    ),
    drawText('hold', [247, 160], { anchor: 'middle' }),
    drawText('users exposed', [16, 24], { color: 'muted' }),
    drawGate([44, 62]),
    drawText('gate: pass this check', [58, 62], { color: 'safe' }),
    drawText('before the next step', [58, 77], { color: 'safe' }),
    drawText('day', [340, 210], { color: 'muted', anchor: 'end' }),
  ];
}

const plate: PlateSource = {
  id: 2,
  title: 'A staged ramp',
  body: [
    'Each step of a ramp should answer a question that the previous step was too small to answer. Crashes show at 1%. A shift in error rate needs more traffic, slow queries need contention, and capacity limits may stay hidden until half the load has moved. The flat stretches, called holds, are where that evidence is collected.',
    'The example plan takes ten days to reach everyone. Its steps multiply exposure by five, five, two and two, turning cautious as the absolute numbers grow: the final doubling adds as many users as all the earlier steps together. Ramps go wrong when a step is taken only because its date has come. If a hold ends and nobody has read its measurement, the right move is to stay put.',
  ].join('\n\n'),
  checks: [
    'Give every stage a metric, a pass mark and a minimum duration.',
    'Schedule increases for hours when the owner is at work.',
    'Compare the load measured at 50% with the headroom left for the rest.',
  ],
  altText:
    'A step chart rises through 1, 5, 25 and 50 to 100 per cent over ten days, with a named check passed at the end of each hold.',
  drawDiagram,
};

export default plate;
