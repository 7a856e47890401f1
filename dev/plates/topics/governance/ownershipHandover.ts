import {
  drawArrow,
  drawBox,
  drawCircle,
  drawPath,
  drawPolygon,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const OVERLAP_START_X = 98;
const OVERLAP_END_X = 260;
const OLD_OWNER_Y = 146;
const NEW_OWNER_Y = 190;
const HANDOVER_STEPS = [
  { name: 'brief', x: 117 },
  { name: 'access', x: 167 },
  { name: 'drill', x: 217 },
];

function drawOwnershipGap(): Shape[] {
  return [
    drawText('left to chance', [16, 22], { isBold: true }),
    drawBox('old owner', { x: 16, y: 58, width: 78, height: 24 }, { fill: 'subject' }),
    drawBox(
      'nobody answers',
      { x: OVERLAP_START_X, y: 58, width: OVERLAP_END_X - OVERLAP_START_X, height: 24 },
      { stroke: 'failure', isDashed: true },
    ),
    drawBox('new owner', { x: 264, y: 58, width: 78, height: 24 }, { fill: 'subject' }),
    drawPolygon(
      [
        [179, 14],
        [190, 34],
        [168, 34],
      ],
      { fill: 'failure' },
    ),
    drawText('!', [179, 27], { anchor: 'middle', color: 'background', isBold: true }),
    drawText('alert fires', [197, 27], { color: 'failure' }),
    drawArrow(
      [
        [179, 38],
        [179, 55],
      ],
      { stroke: 'failure' },
    ),
  ];
}

function drawPlannedHandover(): Shape[] {
  const steps = HANDOVER_STEPS.flatMap(({ name, x }, index) => [
    drawArrow(
      [
        [x, OLD_OWNER_Y + 7],
        [x, NEW_OWNER_Y - 11],
      ],
      { strokeWidth: 1 },
    ),
    drawCircle([x, NEW_OWNER_Y], 8, { fill: 'safe' }),
    drawText(String(index + 1), [x, NEW_OWNER_Y], {
      anchor: 'middle',
      color: 'background',
      isBold: true,
    }),
    drawText(name, [x, NEW_OWNER_Y + 20], { anchor: 'middle', color: 'safe' }),
  ]);
  return [
    drawText('handed over', [16, 110], { isBold: true }),
    drawRectangle(
      { x: OVERLAP_START_X - 4, y: 122, width: OVERLAP_END_X - OVERLAP_START_X + 8, height: 102 },
      { fill: 'panel', cornerRadius: 8 },
    ),
    drawText('overlap', [179, 133], { anchor: 'middle', color: 'muted' }),
    drawPath(`M 230 ${OLD_OWNER_Y} H ${OVERLAP_END_X - 2}`, { stroke: 'muted', isDashed: true }),
    drawPath(`M ${OVERLAP_START_X + 2} ${NEW_OWNER_Y} H 254`, { stroke: 'muted', isDashed: true }),
    drawPath(
      `M 18 ${OLD_OWNER_Y} H 224 C 250 ${OLD_OWNER_Y} 236 ${NEW_OWNER_Y} 262 ${NEW_OWNER_Y} H 340`,
      { stroke: 'subject', strokeWidth: 5 },
    ),
    ...steps,
    drawText('old owner', [16, OLD_OWNER_Y + 17], { color: 'subject' }),
    drawText('new owner', [342, NEW_OWNER_Y - 17], { color: 'subject', anchor: 'end' }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    ...drawOwnershipGap(),
    drawPath('M 16 96 H 342', { stroke: 'muted', strokeWidth: 0.5 }),
    ...drawPlannedHandover(),
  ];
}

const plate: PlateSource = {
  id: 102,
  title: 'Handing over a flag',
  body: [
    'A reorganisation moves people in a day and leaves their flags where they were. The record still shows a name, so nothing looks wrong until an alert reaches someone who has lost the access, or the memory, to act on it. The next owner then learns about the flag from the incident.',
    'Overlap the two owners instead. Filter the flag list by the person leaving and go through it together: why each flag exists, what off does, what depends on it and what was meant to happen next. Grant the newcomer access, redirect the alerts, and let them operate the switch in staging while help is still at hand. Change the Owner field last, once they have accepted. This is also the cheapest moment to retire things: a flag that has sat at 100% since spring may take less time to remove than to explain.',
  ].join('\n\n'),
  checks: [
    'Send a test alert and see whose phone receives it.',
    'Watch the new owner change the flag with their own account.',
    'Withdraw the previous owner’s production access when the overlap ends.',
  ],
  altText:
    'An alert falls into a gap between two owners, while below an unbroken line of ownership changes lanes after a briefing, an access grant and a drill.',
  drawDiagram,
};

export default plate;
