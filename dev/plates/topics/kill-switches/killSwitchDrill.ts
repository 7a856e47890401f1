import { drawBox, drawPath, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import { drawAxes, projectPoint } from '../../plot';
import type { Interval, Plot } from '../../plot';
import type { PlateSource } from '../../plateSource';

const PLOT: Plot = {
  bounds: { x: 18, y: 204, width: 322, height: 0 },
  xRange: [0, 18],
  yRange: [0, 1],
};
const TARGET_MINUTES = 10;
const BAR_HEIGHT = 26;
const BAR_TOP = { first: 54, second: 144 };
const STEPS: { name: string; first: number; second: number; color: ColorName }[] = [
  { name: 'respond', first: 3, second: 3, color: 'muted' },
  { name: 'sign in', first: 6, second: 1, color: 'subject' },
  { name: 'find', first: 4, second: 1, color: 'subject' },
  { name: 'apply', first: 2, second: 2, color: 'muted' },
  { name: 'verify', first: 3, second: 2, color: 'muted' },
];

type Drill = keyof typeof BAR_TOP;

function sumMinutes(drill: Drill, stepCount: number): number {
  return STEPS.slice(0, stepCount).reduce((sum, step) => sum + step[drill], 0);
}

function getStepExtent(drill: Drill, index: number): Interval {
  const [left] = projectPoint(PLOT, sumMinutes(drill, index), 0);
  const [right] = projectPoint(PLOT, sumMinutes(drill, index + 1), 0);
  return [left + 1, right - 1];
}

function drawStep(step: (typeof STEPS)[number], index: number): Shape[] {
  const [firstLeft, firstRight] = getStepExtent('first', index);
  const [secondLeft, secondRight] = getStepExtent('second', index);
  const top = BAR_TOP.first + BAR_HEIGHT;
  const bottom = BAR_TOP.second;
  const middle = (top + bottom) / 2;
  const connectorCommands = [
    `M ${firstLeft} ${top} C ${firstLeft} ${middle} ${secondLeft} ${middle} ${secondLeft} ${bottom}`,
    `H ${secondRight} C ${secondRight} ${middle} ${firstRight} ${middle} ${firstRight} ${top} Z`,
  ];
  const bars = (['first', 'second'] as const).map((drill) => {
    const [left, right] = getStepExtent(drill, index);
    return drawBox(
      String(step[drill]),
      { x: left, y: BAR_TOP[drill], width: right - left, height: BAR_HEIGHT },
      { fill: step.color, cornerRadius: 2, isBold: true },
    );
  });
  return [
    drawPath(connectorCommands.join(' '), { fill: step.color, fillOpacity: 0.22 }),
    ...bars,
    drawText(step.name, [(firstLeft + firstRight) / 2, BAR_TOP.first - 11], {
      color: step.color,
      anchor: 'middle',
    }),
  ];
}

function drawDiagram(): Shape[] {
  const [targetX] = projectPoint(PLOT, TARGET_MINUTES, 0);
  return [
    drawText(`first drill: ${sumMinutes('first', STEPS.length)} min`, [18, 22], {
      color: 'failure',
      fontSize: 12,
      isBold: true,
    }),
    ...STEPS.flatMap(drawStep),
    drawText(`second drill: ${sumMinutes('second', STEPS.length)} min`, [18, 186], {
      color: 'safe',
      fontSize: 12,
      isBold: true,
    }),
    drawAxes(PLOT, [
      [0, '0'],
      [5, '5'],
      [10, '10'],
      [15, '15 min'],
    ]),
    drawPath(`M ${targetX} 204 V 146`, { stroke: 'safe' }),
    drawPath(`M ${targetX} 146 l 16 7 l -16 7 Z`, { fill: 'safe' }),
    drawText('target: alert to\nfallback in 10 min', [targetX + 22, 166], { color: 'safe' }),
  ];
}

const plate: PlateSource = {
  id: 29,
  title: 'Drilling a kill switch',
  body: [
    'Until someone has used a switch against the clock, its response time is a guess. Announce a quiet window, agree when to abort, and alert the duty engineer rather than the author. An observer notes the time at each milestone, from the alert to proof that users are getting the fallback.',
    'In the sample results, the first drill took 18 minutes against a target of 10. Applying the change accounted for only two. Ten were spent recovering an expired login and choosing between similarly named keys, so faster infrastructure would hardly have helped. Standing access, a link in the alert and a saved graph halved the total. Repeat the exercise when the rota or the tooling changes, and finish each one by restoring the feature.',
  ].join('\n\n'),
  checks: [
    'Record the date and duration of the latest drill with the flag.',
    'Run one from the phone or laptop that the responder really carries.',
    'Assign an owner to the longest interval.',
  ],
  altText:
    'Two drill timelines are divided into respond, sign in, find, apply and verify; shorter sign-in, find and verify steps cut 18 minutes to 9, inside a 10-minute target.',
  drawDiagram,
};

export default plate;
