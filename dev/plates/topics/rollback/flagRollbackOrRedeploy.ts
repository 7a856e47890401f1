import { drawArrow, drawPath, drawPolygon, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, projectPoint } from '../../plot';
import type { Plot } from '../../plot';

const FAILURES_PER_MINUTE = 200;
const BAND_HEIGHT = 50;
/** A time axis only, so its `height` is 0. */
const PLOT: Plot = {
  bounds: { x: 20, y: 208, width: 320, height: 0 },
  xRange: [0, 32],
  yRange: [0, 1],
};

interface Phase {
  name: string;
  start: number;
  end: number;
  color: ColorName;
  /** The failure rate falls linearly to zero during this phase. */
  isRecovering?: boolean;
}

const SHARED_PHASES: Phase[] = [
  { name: 'notice', start: 0, end: 5, color: 'muted' },
  { name: 'decide', start: 5, end: 10, color: 'muted' },
];
const FLAG_PHASES: Phase[] = [
  ...SHARED_PHASES,
  { name: '', start: 10, end: 11, color: 'subject', isRecovering: true },
];
const REDEPLOY_PHASES: Phase[] = [
  ...SHARED_PHASES,
  { name: 'build', start: 10, end: 19, color: 'failure' },
  { name: 'release', start: 19, end: 31, color: 'failure', isRecovering: true },
];

function getMinuteX(minute: number): number {
  return projectPoint(PLOT, minute, 0)[0];
}

function formatFailureCount(phases: Phase[]): string {
  const minutes = phases.reduce(
    (total, { start, end, isRecovering }) => total + (end - start) * (isRecovering ? 0.5 : 1),
    0,
  );
  return `${(minutes * FAILURES_PER_MINUTE).toLocaleString('en-GB')} failed`;
}

function drawPhase({ name, start, end, color, isRecovering }: Phase, baselineY: number): Shape[] {
  const left = getMinuteX(start);
  const right = getMinuteX(end);
  const top = baselineY - BAND_HEIGHT;
  return [
    drawPolygon(
      [
        [left, baselineY],
        [left, top],
        [right, isRecovering ? baselineY : top],
        [right, baselineY],
      ],
      { fill: color, stroke: 'background', strokeWidth: 1 },
    ),
    drawText(name, [left + 5, baselineY - 12], { color: 'background' }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawText('turn the flag off', [20, 24], { isBold: true }),
    drawText('area = failed requests', [340, 24], { color: 'muted', anchor: 'end' }),
    ...FLAG_PHASES.flatMap((phase) => drawPhase(phase, 90)),
    drawPath(`M ${getMinuteX(11)} 89 H 340`, { stroke: 'safe', strokeWidth: 2 }),
    drawText(formatFailureCount(FLAG_PHASES), [142, 60], {
      color: 'subject',
      fontSize: 15,
      isBold: true,
    }),
    drawArrow(
      [
        [getMinuteX(11), 102],
        [getMinuteX(31), 102],
      ],
      { stroke: 'safe', strokeWidth: 1, isBidirectional: true },
    ),
    drawText('20 minutes sooner', [230, 114], { color: 'safe', anchor: 'middle' }),
    drawPath(`M ${getMinuteX(31)} 108 V 196`, { stroke: 'muted', strokeWidth: 1, isDashed: true }),
    drawText('revert and redeploy', [20, 136], { isBold: true }),
    ...REDEPLOY_PHASES.flatMap((phase) => drawPhase(phase, 202)),
    drawPath(`M ${getMinuteX(31)} 201 H 340`, { stroke: 'safe', strokeWidth: 2 }),
    drawText(formatFailureCount(REDEPLOY_PHASES), [324, 139], {
      color: 'failure',
      fontSize: 15,
      isBold: true,
      anchor: 'end',
    }),
    drawAxes(PLOT, [
      [0, '0'],
      [11, '11'],
      [19, '19 min'],
      [31, '31'],
    ]),
  ];
}

const plate: PlateSource = {
  id: 71,
  title: 'Flag rollback or redeploy',
  body: [
    'Recovery has three parts: noticing, deciding and undoing. A flag shortens only the last. It switches to code that is already running, whereas a redeployment must produce an artefact and replace every instance, taking unrelated changes back with it.',
    'Both example incidents fail 200 requests a minute and spend ten minutes on detection and decision. The flag then takes effect over one minute, for a total of 2,100 failures. A nine-minute build and a twelve-minute rolling release bring the total to 5,000. With the flag, 95% of the damage precedes the switch, so the next improvement is a faster alert. Redeploying is still the remedy when the fault lies outside the guarded branch, in a library upgrade or a refactoring that both paths share.',
  ].join('\n\n'),
  checks: [
    'Read the release diff for changes that the flag does not guard.',
    'Keep the previous artefact deployable, so that recovery needs no build.',
    'Take the detection and decision times from your last real incident.',
  ],
  altText:
    'Two failure profiles share ten minutes of detection and decision; a flag ends the first at minute 11 and a redeployment ends the second at minute 31.',
  drawDiagram,
};

export default plate;
