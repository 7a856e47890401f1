import { drawCrossMark, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const KEY_FONT_SIZE = 19;
const CHARACTER_WIDTH = KEY_FONT_SIZE * 0.6;
const KEY_Y = 68;
const KEY_PARTS: { text: string; note: string; color: ColorName; isNoteAbove: boolean }[] = [
  { text: 'checkout', note: 'area: groups\nrelated flags', color: 'line', isNoteAbove: false },
  {
    text: 'address_lookup',
    note: 'behaviour: what\n"on" gives you',
    color: 'subject',
    isNoteAbove: true,
  },
  { text: 'v2', note: 'generation:\nnever reused', color: 'safe', isNoteAbove: false },
];
const KEY = KEY_PARTS.map(({ text }) => text).join('.');
const KEY_X = 179 - (KEY.length * CHARACTER_WIDTH) / 2;
const AMBIGUOUS_KEYS = [
  { key: 'new_flow', problem: 'new until when?' },
  { key: 'no_hide_tax', problem: 'on means what?' },
  { key: 'ticket_4127', problem: 'needs a lookup' },
];

function drawKeyParts(): Shape[] {
  return KEY_PARTS.flatMap(({ text, note, color, isNoteAbove }, index) => {
    const left = KEY_X + KEY.indexOf(text) * CHARACTER_WIDTH;
    const width = text.length * CHARACTER_WIDTH;
    const centerX = left + width / 2;
    const direction = isNoteAbove ? -1 : 1;
    const bracketY = KEY_Y + direction * 19;
    const isLast = index === KEY_PARTS.length - 1;
    const separator = drawText('.', [left + width, KEY_Y], {
      color: 'muted',
      fontSize: KEY_FONT_SIZE,
    });
    return [
      drawText(text, [left, KEY_Y], { color, fontSize: KEY_FONT_SIZE, isBold: true }),
      ...(isLast ? [] : [separator]),
      drawPath(
        `M ${left} ${bracketY - direction * 5} V ${bracketY} h ${width} v ${-direction * 5}` +
          `M ${centerX} ${bracketY} v ${direction * 5}`,
        { stroke: color },
      ),
      drawText(note, [isLast ? 342 : centerX, bracketY + direction * 22], {
        color,
        anchor: isLast ? 'end' : 'middle',
      }),
    ];
  });
}

function drawDiagram(): Shape[] {
  const ambiguousKeyRows = AMBIGUOUS_KEYS.flatMap(({ key, problem }, index) => {
    const y = 159 + index * 25;
    return [
      drawCrossMark([34, y]),
      drawText(key, [48, y], { fontSize: 13 }),
      drawPath(`M ${56 + key.length * 7.8} ${y} H ${322 - problem.length * 6.6}`, {
        stroke: 'muted',
        strokeWidth: 1,
        isDashed: true,
      }),
      drawText(problem, [330, y], { color: 'failure', anchor: 'end' }),
    ];
  });
  return [
    ...drawKeyParts(),
    drawRectangle({ x: 16, y: 141, width: 326, height: 86 }, { fill: 'panel', cornerRadius: 8 }),
    ...ambiguousKeyRows,
  ];
}

const plate: PlateSource = {
  id: 103,
  title: 'Naming a key',
  body: [
    'A key is read in code, in logs and in the middle of incidents, usually without its description. Build it from general to specific: the product area, the behaviour that on provides, and a generation number if this is a second attempt. An alphabetical list then groups itself, and checkout.address_lookup.v2 tells a stranger where to look and what will disappear when it goes off.',
    'Leave out whatever will change before the flag does: the team, the quarter, the percentage, the word “new”. Renaming is costly because most flag services treat a new key as a new flag, and any that hash the key will deal users into different buckets. FlagDocket accepts 2 to 64 characters, drawn from lower-case letters, digits, underscores, full stops and hyphens. Within that, agree on one separator between words, or address-lookup and address_lookup will both end up existing.',
  ].join('\n\n'),
  checks: [
    'Compare the key in the code, the flag service and this register, character by character.',
    'Show a colleague the key alone and ask what on does.',
    'Find the longest key in logs and metric labels, and see that it is not cut short.',
  ],
  altText:
    'The key checkout.address_lookup.v2 is bracketed into area, behaviour and generation, above three poor keys and the question each leaves open.',
  drawDiagram,
};

export default plate;
