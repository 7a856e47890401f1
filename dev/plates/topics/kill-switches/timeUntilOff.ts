import { drawArrow, drawBox, drawLine, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const SWITCH_X = 120;
const END_X = 340;
const LAYERS = [
  { name: 'service', delay: '5 s', width: 40 },
  { name: 'edge cache', delay: '5 s + 60 s', width: 104 },
  { name: 'mobile app', delay: '15 min', width: 196 },
];

function drawDiagram(): Shape[] {
  const layerShapes = LAYERS.flatMap(({ name, delay, width }, index) => {
    const y = 84 + index * 41;
    return [
      drawText(name, [20, y]),
      drawBox(delay, { x: SWITCH_X, y: y - 11, width, height: 22 }, { fill: 'subject' }),
      drawLine(
        [
          [SWITCH_X + width + 4, y],
          [END_X, y],
        ],
        { stroke: 'safe', strokeWidth: 2 },
      ),
    ];
  });
  return [
    drawText('switch', [20, 24], { isBold: true }),
    drawText('on', [103, 35], { anchor: 'middle' }),
    drawText('off', [SWITCH_X + 8, 33]),
    drawText('not to scale', [END_X, 22], { color: 'muted', anchor: 'end' }),
    drawText('stopped', [END_X, 73], { color: 'safe', anchor: 'end' }),
    drawLine(
      [
        [86, 24],
        [SWITCH_X, 24],
        [SWITCH_X, 44],
        [END_X, 44],
      ],
      { strokeWidth: 2 },
    ),
    drawLine(
      [
        [SWITCH_X, 48],
        [SWITCH_X, 200],
      ],
      { isDashed: true, strokeWidth: 1 },
    ),
    drawLine(
      [
        [316, 180],
        [316, 200],
      ],
      { isDashed: true, strokeWidth: 1 },
    ),
    ...layerShapes,
    drawArrow(
      [
        [SWITCH_X, 200],
        [316, 200],
      ],
      { isBidirectional: true },
    ),
    drawText('feature still running', [218, 218], { color: 'subject', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 23,
  title: 'How long until off means off',
  body: [
    'Flipping a kill switch changes one stored value and nothing else. Every layer that copied the old value goes on using it until its own refresh, so the feature stops in stages and the slowest layer decides when you are safe.',
    'Suppose the services poll every 5 seconds, an edge cache keeps their pages for another 60, and the mobile app refreshes every 15 minutes. Server errors fall almost at once, the graph looks healed, and someone closes the incident while phones keep sending bad requests for another quarter of an hour. The opposite mistake is as common: seeing errors continue, an operator decides the switch is broken and flips it back. Knowing the expected delay prevents both.',
  ].join('\n\n'),
  checks: [
    'Time each layer with a harmless flag.',
    'Write the slowest time in the kill-switch note.',
    'Confirm that the server can refuse the feature for clients that have not refreshed.',
  ],
  altText:
    'A timing diagram in which a switch turns off and the service, edge cache and mobile app follow after up to 5 seconds, 65 seconds and 15 minutes.',
  drawDiagram,
};

export default plate;
