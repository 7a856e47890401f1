import { drawArrow, drawCircle, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { SEARCH_FLAGS, drawLink, getDepth, getPrerequisites } from '../../searchFlagGraph';
import type { FlagNode } from '../../searchFlagGraph';

const WAVE_COUNT = 4;
const WAVE_PITCH = 83;
const NODE_RADIUS = 15;

function getCenter(flag: FlagNode): Point {
  return [54.5 + getDepth(flag) * WAVE_PITCH, 116 + flag.lane * 40];
}

function drawDiagram(): Shape[] {
  const waveShapes = Array.from({ length: WAVE_COUNT }, (_, wave) => {
    const x = 16 + wave * WAVE_PITCH;
    return [
      drawRectangle({ x, y: 16, width: 77, height: 180 }, { fill: 'panel', fillOpacity: 0.8 }),
      drawText(`wave ${wave + 1}`, [x + 38.5, 29], { anchor: 'middle', color: 'muted' }),
    ];
  });
  const flagShapes = SEARCH_FLAGS.flatMap((flag, index) => {
    const [x, y] = getCenter(flag);
    return [
      ...getPrerequisites(flag).map((prerequisite) =>
        drawLink([x, y], getCenter(prerequisite), NODE_RADIUS + 4, {}),
      ),
      drawCircle([x, y], NODE_RADIUS, { fill: 'subject' }),
      drawText(String(index + 1), [x, y], {
        anchor: 'middle',
        color: 'background',
        fontSize: 15,
        isBold: true,
      }),
      drawText(flag.name, [x, y + (flag.lane < 0 ? -26 : 27)], { anchor: 'middle' }),
    ];
  });
  return [
    ...waveShapes.flat(),
    ...flagShapes,
    drawText('turn on', [16, 217], { color: 'safe', isBold: true }),
    drawArrow(
      [
        [70, 217],
        [220, 217],
      ],
      { stroke: 'safe', strokeWidth: 2 },
    ),
    drawArrow([
      [282, 217],
      [256, 217],
    ]),
    drawText('requires', [342, 217], { anchor: 'end' }),
  ];
}

const plate: PlateSource = {
  id: 45,
  title: 'Enable prerequisites first',
  body: [
    'A launch with several linked flags needs a sequence in which nothing comes on before what it requires. To find one, take every flag that has no prerequisite and call that the first wave. Cross those out, take the flags whose prerequisites are all crossed out, and repeat. This is a topological sort.',
    'The six search flags shown can be arranged in 720 orders, and only five respect every link. Flags within a wave do not depend on each other, though enabling them separately makes a fault easier to attribute. The longest chain sets the schedule: four waves with a day’s observation each need four days, however many people help. Count a step as finished when its effect is ready, which can be well after the switch. The index flag may be on for hours before the index is full enough for ranking to use.',
  ].join('\n\n'),
  checks: [
    'Name the signal that shows each prerequisite is ready.',
    'Rehearse the sequence in staging, starting from everything off.',
    'Pause after each wave and confirm that the product is usable there.',
  ],
  altText:
    'Six flags numbered in enable order across four waves, from schema through index, api, ranking and filters to page, with every requires arrow pointing to an earlier wave.',
  drawDiagram,
};

export default plate;
