import { drawArrow, drawLine, drawPolygon, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Point, Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const LINE_PITCH = 6.5;
const BRANCH_OFFSET = 42;
/** Widths, in points, of the bars that represent source lines. */
const SOURCE_LINES = {
  before: [44, 30, 38, 24, 44, 34],
  on: [40, 44, 26, 36, 44, 22],
  off: [44, 28, 38],
  after: [36, 44, 26, 40],
};
const CONDITION_LINE_COUNT = 1;
const TOTAL_LINE_COUNT = Object.values(SOURCE_LINES).flat().length + CONDITION_LINE_COUNT;

function drawSourceLines(widths: number[], [centerX, top]: Point, fill: ColorName): Shape[] {
  return widths.map((width, index) =>
    drawRectangle(
      { x: centerX - 22, y: top + index * LINE_PITCH, width, height: 3.5 },
      { fill, cornerRadius: 1.5 },
    ),
  );
}

function drawCoverage(x: number, heading: string, isOffTested: boolean): Shape[] {
  const onX = x - BRANCH_OFFSET;
  const offX = x + BRANCH_OFFSET;
  const offColor = isOffTested ? 'safe' : 'failure';
  const offStyle: ShapeStyle = { stroke: offColor, isDashed: !isOffTested };
  const coveredLineCount = TOTAL_LINE_COUNT - (isOffTested ? 0 : SOURCE_LINES.off.length);
  const linePercent = Math.round((100 * coveredLineCount) / TOTAL_LINE_COUNT);
  return [
    drawText(heading, [x, 20], { anchor: 'middle', isBold: true }),
    ...drawSourceLines(SOURCE_LINES.before, [x, 35], 'safe'),
    drawArrow(
      [
        [x - 26, 92],
        [onX, 92],
        [onX, 111],
      ],
      { stroke: 'safe' },
    ),
    drawArrow(
      [
        [x + 26, 92],
        [offX, 92],
        [offX, 111],
      ],
      offStyle,
    ),
    drawPolygon(
      [
        [x, 76],
        [x + 26, 92],
        [x, 108],
        [x - 26, 92],
      ],
      { fill: 'subject' },
    ),
    drawText('flag', [x, 92], { anchor: 'middle', color: 'background', isBold: true }),
    drawText('on', [onX, 80], { anchor: 'middle' }),
    drawText('off', [offX, 80], { anchor: 'middle' }),
    ...drawSourceLines(SOURCE_LINES.on, [onX, 117], 'safe'),
    ...drawSourceLines(SOURCE_LINES.off, [offX, 117], offColor),
    drawArrow(
      [
        [onX, 158],
        [onX, 176],
        [x - 27, 176],
      ],
      { stroke: 'safe' },
    ),
    drawArrow(
      [
        [offX, 139],
        [offX, 176],
        [x + 27, 176],
      ],
      offStyle,
    ),
    ...drawSourceLines(SOURCE_LINES.after, [x, 165], 'safe'),
    drawText(`lines ${linePercent}%`, [x, 206], { anchor: 'middle' }),
    drawText(`paths ${isOffTested ? 2 : 1} of 2`, [x, 221], {
      anchor: 'middle',
      color: offColor,
      isBold: true,
    }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    ...drawCoverage(92, 'tested on only', false),
    drawLine(
      [
        [179, 16],
        [179, 226],
      ],
      { stroke: 'muted', strokeWidth: 0.75, isDashed: true },
    ),
    ...drawCoverage(266, 'tested on and off', true),
  ];
}

const plate: PlateSource = {
  id: 31,
  title: 'Two paths, two tests',
  body: [
    'A flag puts two programs in one build, and either can be live a second from now. Each deserves a test that sets the value explicitly and asserts something the other path would get wrong. A test that passes under both values protects the shared code but says nothing about the branch.',
    'Line coverage conceals the omission. The example function has 20 lines, of which three belong to the off path, so testing it only with the flag on still scores 85%. Those three lines are exactly what a rollback will run. Branch coverage is the better guide, because it also notices an if with no else. Give the off test two jobs: show that the old behaviour is intact, and that the new feature leaves no trace, such as a stray event or database write.',
  ].join('\n\n'),
  checks: [
    'Find a passing test for each value in the pipeline run of the live build.',
    'Invert the condition on a scratch branch and see both tests fail.',
    'Use the feature with the flag off and look for writes from the new path.',
  ],
  altText:
    'Two flow charts of one function: testing only the on path covers 85% of lines but one of two paths, while testing both covers everything.',
  drawDiagram,
};

export default plate;
