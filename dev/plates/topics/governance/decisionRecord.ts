import { drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const TEXT_X = 28;
const PAGE_RIGHT = 232;
const RATIONALE_PARTS: { text: string; note: string; color: ColorName }[] = [
  { text: 'Raise from 10% to 25%.', note: 'the change', color: 'line' },
  { text: 'Errors 0.4% on both paths\nover 7 days.', note: 'the evidence', color: 'subject' },
  {
    text: 'Not 50%: the cache is\nuntested at that load.',
    note: 'the option\nrejected',
    color: 'muted',
  },
  {
    text: 'Back to 10% if errors\npass 0.8% for an hour.',
    note: 'what would\nreverse it',
    color: 'safe',
  },
];

function drawCallout(note: string, y: number, color: ColorName): Shape[] {
  return [
    drawCircle([PAGE_RIGHT - 14, y], 2.5, { fill: color }),
    drawPath(`M ${PAGE_RIGHT - 14} ${y} H 256`, { stroke: color, strokeWidth: 1 }),
    drawText(note, [262, y], { color, isBold: true }),
  ];
}

function drawDiagram(): Shape[] {
  const rationale = RATIONALE_PARTS.flatMap(({ text, note, color }, index) => {
    const y = 88 + index * 38;
    return [
      drawRectangle(
        { x: TEXT_X - 4, y: y - 16, width: 184, height: 32 },
        { fill: 'background', cornerRadius: 3 },
      ),
      drawText(text, [TEXT_X + 3, y], { color }),
      ...drawCallout(note, y, color),
    ];
  });
  return [
    drawPath(`M 14 13 H ${PAGE_RIGHT - 18} l 18 18 V 227 H 14 Z`, {
      fill: 'panel',
      stroke: 'line',
    }),
    drawPath(`M ${PAGE_RIGHT - 18} 13 v 18 h 18`),
    drawText('Rollout change', [TEXT_X - 4, 31], { fontSize: 14, isBold: true }),
    drawText('Engineering · 12 May', [TEXT_X - 4, 51]),
    ...drawCallout('who, when', 51, 'line'),
    drawPath('M 24 64 H 208', { stroke: 'muted', strokeWidth: 0.5 }),
    drawText('an example', [262, 22], { color: 'muted' }),
    ...rationale,
  ];
}

const plate: PlateSource = {
  id: 107,
  title: 'A useful decision record',
  body: [
    'An audit trail shows that a value changed. A decision record explains why, to a reader who arrives months later and wants to know whether the reason still holds. FlagDocket keeps the type, the date and the deciding role; the rationale is where the value lies, and four sentences usually cover it.',
    'State the change with its old and new values. Give the evidence as figures with a period, because a dashboard link will show different data by the time anyone follows it. Name the option you turned down, which saves the next person from proposing it afresh. Finish with the observation that would make you reverse course. “Looks fine, ramping” does none of this. Decisions here cannot be edited, so correct a mistake by adding another entry. They also outlast their subject: delete the flag and they remain, labelled “deleted flag”.',
  ].join('\n\n'),
  checks: [
    'Find the matching change in the flag service’s own history.',
    'Set an alert on the condition for reversing.',
    'Give the entry to someone who missed the discussion and see what they still have to ask.',
  ],
  altText:
    'An example decision to raise a rollout, with callouts for who decided and when, the change, the evidence, the option rejected and what would reverse it.',
  drawDiagram,
};

export default plate;
