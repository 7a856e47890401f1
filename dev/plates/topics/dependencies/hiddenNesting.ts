import { drawArrow, drawBox, drawRectangle, drawText } from '../../drawing';
import type { Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const SOURCE_LINES = [
  { indent: 0, text: 'if (!checkout)', color: 'line' },
  { indent: 1, text: 'return;', color: 'muted' },
  { indent: 0, text: 'if (wallet) {', color: 'line' },
  { indent: 1, text: 'if (oneTap) {', color: 'subject' },
  { indent: 2, text: 'payNow();', color: 'muted' },
  { indent: 1, text: '}', color: 'muted' },
  { indent: 0, text: '}', color: 'muted' },
  { indent: 0, text: 'if (giftNote)', color: 'subject' },
  { indent: 1, text: 'showNote();', color: 'muted' },
] as const;
const FIRST_LINE_Y = 52;
const LINE_HEIGHT = 20;
const GRAPH_NODES = [
  { name: 'checkout', x: 266, y: 52, color: 'line' },
  { name: 'wallet', x: 224, y: 108, color: 'line' },
  { name: 'oneTap', x: 224, y: 164, color: 'subject' },
  { name: 'giftNote', x: 308, y: 164, color: 'subject' },
] as const;

function drawScope(firstLineIndex: number, lineCount: number, depth: number): Shape {
  const x = 20 + depth * 12;
  const y = FIRST_LINE_Y + (firstLineIndex - 0.5) * LINE_HEIGHT;
  return drawRectangle(
    { x, y: y + 1, width: 164 - depth * 4 - x, height: lineCount * LINE_HEIGHT - 2 },
    { fill: 'background', fillOpacity: 0.6, stroke: 'muted', strokeWidth: 0.6 },
  );
}

function drawDiagram(): Shape[] {
  const implicitLinkStyle: ShapeStyle = { stroke: 'subject', isDashed: true };
  return [
    drawText('the code', [16, 22], { isBold: true }),
    drawRectangle({ x: 14, y: 37, width: 156, height: 190 }, { fill: 'panel', cornerRadius: 6 }),
    drawScope(2, 7, 0),
    drawScope(3, 3, 1),
    ...SOURCE_LINES.map(({ indent, text, color }, index) =>
      drawText(text, [26 + indent * 14, FIRST_LINE_Y + index * LINE_HEIGHT], {
        color,
        fontSize: 12,
      }),
    ),
    drawText('the graph it implies', [266, 22], { anchor: 'middle', isBold: true }),
    ...GRAPH_NODES.map(({ name, x, y, color }) =>
      drawBox(
        name,
        { x: x - 35, y: y - 12, width: 70, height: 24 },
        { stroke: color, cornerRadius: 12 },
      ),
    ),
    drawArrow([
      [230, 94],
      [250, 68],
    ]),
    drawArrow(
      [
        [224, 150],
        [224, 124],
      ],
      implicitLinkStyle,
    ),
    drawArrow(
      [
        [306, 150],
        [280, 68],
      ],
      implicitLinkStyle,
    ),
    drawText('nested', [231, 139], { color: 'subject' }),
    drawText('early\nreturn', [302, 94], { color: 'subject' }),
    drawArrow([
      [192, 202],
      [220, 202],
    ]),
    drawText('recorded link', [228, 202]),
    drawArrow(
      [
        [192, 220],
        [220, 220],
      ],
      implicitLinkStyle,
    ),
    drawText('only in the code', [228, 220], { color: 'subject' }),
  ];
}

const plate: PlateSource = {
  id: 48,
  title: 'The dependencies hidden in your code',
  body: [
    'Every flag check that sits inside another flag’s branch creates a prerequisite, whether or not anybody writes it down. Indentation gives some away: oneTap is consulted only when wallet is on. Others leave no visual clue. An early return makes everything below it conditional, so giftNote depends on checkout despite being flush with the margin, and the inner check may just as well be three function calls away.',
    'Such links tend to surface during an incident, when checkout is rolled back and gift notes disappear while their flag still says 100%. To find them sooner, follow each check up through its callers and note every flag you pass. Then decide whether the nesting is needed or an accident of placement. Record the needed ones as requires links, and move the accidental ones out so that they work on both paths.',
  ].join('\n\n'),
  checks: [
    'Look for flags whose evaluation count drops when another is switched off.',
    'Compare the flags evaluated in one trace with the recorded links.',
    'Inspect routing and middleware for checks that wrap whole pages.',
  ],
  altText:
    'A code listing with nested flag checks and an early return sits beside the graph it implies, in which two of three requires links exist only in the code.',
  drawDiagram,
};

export default plate;
