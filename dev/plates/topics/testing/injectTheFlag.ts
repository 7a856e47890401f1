import {
  drawArrow,
  drawBox,
  drawCircle,
  drawCrossMark,
  drawLine,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const CALL_STACK = ['handler', 'basket', 'price()'];

function drawCallStack(left: number, innerColor: ColorName): Shape[] {
  return CALL_STACK.flatMap((name, depth) => {
    const isInnermost = depth === CALL_STACK.length - 1;
    const bounds = {
      x: left + depth * 9,
      y: 78 + depth * 23,
      width: 104 - depth * 18,
      height: 92 - depth * 31,
    };
    if (isInnermost) return [drawBox(name, bounds, { fill: innerColor, isBold: true })];
    return [
      drawRectangle(bounds, { stroke: 'muted', strokeWidth: 1, fill: 'panel', fillOpacity: 0.6 }),
      drawText(name, [bounds.x + 6, bounds.y + 12], { color: 'muted' }),
    ];
  });
}

function drawGlobalRead(): Shape[] {
  return [
    drawText('read from a global', [16, 20], { isBold: true }),
    ...drawCallStack(16, 'failure'),
    drawBox('flag client', { x: 72, y: 36, width: 88, height: 22 }, { stroke: 'failure' }),
    drawArrow(
      [
        [102, 139],
        [142, 139],
        [142, 61],
      ],
      { stroke: 'failure', isDashed: true },
    ),
    drawText('?', [151, 100], { color: 'failure', fontSize: 14, isBold: true }),
    drawBox('test', { x: 36, y: 202, width: 48, height: 22 }),
    drawLine([
      [60, 202],
      [60, 188],
    ]),
    drawCrossMark([60, 180]),
    drawText('no input\nto set', [94, 212], { color: 'failure' }),
  ];
}

function drawInjectedDecision(): Shape[] {
  return [
    drawText('passed as an argument', [194, 20], { isBold: true }),
    ...drawCallStack(194, 'safe'),
    drawBox('flag client', { x: 194, y: 36, width: 88, height: 22 }, { stroke: 'muted' }),
    drawArrow(
      [
        [268, 58],
        [268, 83],
      ],
      { stroke: 'muted' },
    ),
    drawCircle([268, 90], 4, { fill: 'subject' }),
    drawArrow(
      [
        [268, 90],
        [268, 122],
      ],
      { stroke: 'subject' },
    ),
    drawText('value\nhanded\ndown', [304, 107], { color: 'subject' }),
    ...[true, false].flatMap((value, index) => [
      drawBox(
        String(value),
        { x: 196 + index * 53, y: 202, width: 47, height: 22 },
        { stroke: 'safe' },
      ),
      drawArrow(
        [
          [226 + index * 40, 202],
          [226 + index * 40, 157],
        ],
        { stroke: 'safe' },
      ),
    ]),
    drawText('tests', [304, 213], { color: 'safe' }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    ...drawGlobalRead(),
    drawLine(
      [
        [178, 16],
        [178, 226],
      ],
      { stroke: 'muted', strokeWidth: 0.75 },
    ),
    ...drawInjectedDecision(),
  ];
}

const plate: PlateSource = {
  id: 35,
  title: 'Pass the decision in',
  body: [
    'A function that asks a global flag client for a value has an input its signature does not mention. To test it you must patch the client, know the key and invent a user. Misspell the key in that patch and the function quietly receives the default, so the test exercises the wrong path.',
    'Move the lookup to the edge of the system, such as the request handler, and hand the answer down. A pricing function then becomes price(basket, useBulkDiscount), and its two tests are ordinary calls with true and false. Name the parameter for the behaviour, since the pricing code has no need to know that a flag exists. Where the value would travel through many layers, select one of two implementations at the edge and pass that. One integration test still has to prove that the real key reaches the right parameter.',
  ].join('\n\n'),
  checks: [
    'Search the business logic for imports of the flag client.',
    'Run the unit tests with no flag client configured.',
    'Toggle the real key in staging and watch the result change.',
  ],
  altText:
    'On the left a deeply nested function reaches out to a global flag client and a test has no input to set; on the right the handler passes the value in and tests supply true or false directly.',
  drawDiagram,
};

export default plate;
