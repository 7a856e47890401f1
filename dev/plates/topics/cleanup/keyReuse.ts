import {
  drawArrow,
  drawArrowhead,
  drawBox,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { Shape } from '../../drawing';
import { drawDeleteIcon } from '../../icons';
import type { PlateSource } from '../../plateSource';

const SERVER_IS_OUTDATED = [false, false, false, false, false, true];
const BUS_Y = 112;
const SERVER_TOP = 134;

function drawServer(isOutdated: boolean, index: number): Shape[] {
  const x = 39 + index * 54;
  const color = isOutdated ? 'failure' : 'safe';

  const editIconPath = 'm -8 8 l 1 -6 l 10 -10 l 5 5 l -10 10 Z m 9 -14 l 5 5';
  return [
    drawArrow(
      [
        [x, BUS_Y],
        [x, SERVER_TOP - 3],
      ],
      { stroke: 'subject' },
    ),
    drawRectangle(
      { x: x - 22, y: SERVER_TOP, width: 44, height: 56 },
      { fill: isOutdated ? 'failure' : 'panel', stroke: color },
    ),
    drawText(isOutdated ? 'old' : 'new', [x, SERVER_TOP + 12], {
      color: isOutdated ? 'background' : 'muted',
      anchor: 'middle',
    }),
    isOutdated
      ? drawDeleteIcon([x, SERVER_TOP + 37], 'background')
      : drawPath(`M ${x} ${SERVER_TOP + 37} ${editIconPath}`, { stroke: 'safe' }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawText('what bulk_mode means', [17, 19], { isBold: true }),
    drawBox(
      'purge drafts',
      { x: 17, y: 32, width: 102, height: 26 },
      { stroke: 'failure', fill: 'panel' },
    ),
    drawPath('M 124 45 H 234', { stroke: 'muted', isDashed: true }),
    drawText('2 years off', [177, 34], { color: 'muted', anchor: 'middle' }),
    drawArrowhead([124, 45], [236, 45], 'muted'),
    drawBox(
      'bulk editing',
      { x: 239, y: 32, width: 102, height: 26 },
      { stroke: 'safe', fill: 'panel' },
    ),
    drawArrow(
      [
        [290, 58],
        [290, 84],
        [252, 84],
      ],
      { stroke: 'safe' },
    ),
    drawPath(`M 174 96 V ${BUS_Y} M 39 ${BUS_Y} H 309`, { stroke: 'subject' }),
    drawBox(
      'bulk_mode: true',
      { x: 99, y: 71, width: 150, height: 26 },
      { fill: 'subject', fontSize: 13, isBold: true, cornerRadius: 13 },
    ),
    ...SERVER_IS_OUTDATED.flatMap(drawServer),
    drawPath('M 17 196 v 5 H 277 v -5', { stroke: 'safe', strokeWidth: 1 }),
    drawText('five offer the editor', [147, 215], { color: 'safe', anchor: 'middle' }),
    drawText('one\npurges', [309, 210], { color: 'failure', isBold: true, anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 87,
  title: 'Never reuse a key',
  body: [
    'Every build that has ever read a key keeps its own idea of what that key means. A new meaning reaches the builds you update; any forgotten one acts on the original. All that travels between them is a name and the word true.',
    'In this invented case, bulk_mode once enabled a purge of old drafts and has been off for two years. A team borrows the name for bulk editing and releases to six servers, one of which misses the update. Once the flag is on, five offer the editor and the sixth starts deleting. Rolling back the code makes matters worse, since all six then hold the purge with the flag still on. A fresh key costs nothing and is ignored by old builds. Keep retired names on record so that they cannot be issued again.',
  ].join('\n\n'),
  checks: [
    'See whether your flag service lets an archived key be created again.',
    'Search version history for a proposed name before adopting it.',
    'Have every instance report its build before the first enablement.',
  ],
  altText:
    'One flag value reaches six servers; five with the new build enable bulk editing, while one with an old build starts purging drafts.',
  drawDiagram,
};

export default plate;
