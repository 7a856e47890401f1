import { drawArrow, drawBox, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import { drawDecisionNode } from '../../icons';
import type { PlateSource } from '../../plateSource';

const QUESTION_X = 96;
const QUESTION_HALF_WIDTH = 82;
const QUESTION_HALF_HEIGHT = 18;
const FIRST_QUESTION_Y = 32;
const ROW_HEIGHT = 59;
const OUTCOME_X = 222;
const BRANCHES: { question: string; outcome: string; example: string; color: ColorName }[] = [
  {
    question: 'Will one path\nbe deleted?',
    outcome: 'temporary flag',
    example: 'checkout.v2',
    color: 'line',
  },
  {
    question: 'Is it flipped in\nan incident?',
    outcome: 'kill switch',
    example: 'search.suggest',
    color: 'line',
  },
  {
    question: 'Does a customer\nchoose or buy it?',
    outcome: 'account data',
    example: 'plan.exports',
    color: 'safe',
  },
];

function drawBranch(
  { question, outcome, example, color }: (typeof BRANCHES)[number],
  index: number,
): Shape[] {
  const y = FIRST_QUESTION_Y + index * ROW_HEIGHT;
  const left = QUESTION_X - QUESTION_HALF_WIDTH;
  const right = QUESTION_X + QUESTION_HALF_WIDTH;
  const top = y - QUESTION_HALF_HEIGHT;
  const bottom = y + QUESTION_HALF_HEIGHT;
  return [
    drawDecisionNode(question, { x: left, y: top, width: right - left, height: bottom - top }),
    drawArrow(
      [
        [right, y],
        [OUTCOME_X - 3, y],
      ],
      { stroke: color },
    ),
    drawText('yes', [right + 18, y - 10], { anchor: 'middle', color }),
    drawBox(
      outcome,
      { x: OUTCOME_X, y: y - 11, width: 122, height: 22 },
      { fill: color, isBold: true, cornerRadius: 11 },
    ),
    drawText(example, [OUTCOME_X + 61, y + 22], { anchor: 'middle', color: 'muted' }),
    drawArrow(
      [
        [QUESTION_X, bottom],
        [QUESTION_X, top + ROW_HEIGHT - 2],
      ],
      { stroke: 'subject', strokeWidth: 2 },
    ),
    drawText('no', [QUESTION_X + 10, bottom + 11], { color: 'subject' }),
  ];
}

function drawDiagram(): Shape[] {
  const y = FIRST_QUESTION_Y + BRANCHES.length * ROW_HEIGHT;
  return [
    ...BRANCHES.flatMap(drawBranch),
    drawBox(
      'configuration',
      {
        x: 14,
        y: y - QUESTION_HALF_HEIGHT,
        width: 2 * QUESTION_HALF_WIDTH,
        height: 2 * QUESTION_HALF_HEIGHT,
      },
      { fill: 'subject', isBold: true, fontSize: 14, cornerRadius: QUESTION_HALF_HEIGHT },
    ),
    drawText('upload.max_mb = 25', [190, y - 8], { color: 'subject' }),
    drawText('typed and range-checked', [190, y + 8], { color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 99,
  title: 'When a flag is really configuration',
  body: [
    'A flag service is often the easiest place to change a value, so it collects things that were never flags: timeouts, page sizes, supplier addresses. They give themselves away by having no losing branch. Nobody can say what “finished” would mean for an upload limit of 25 MB, so its expiry is extended for ever and it crowds out the flags that do need attention.',
    'Put each doubtful entry through three questions. If one path will be deleted, it is a temporary flag. If operators flip it during incidents, keep it as a kill switch. If customers choose or pay for it, its lasting home is their account. What remains is configuration, which deserves a type, a permitted range and a version history. To move one, add the setting with today’s live value, deploy code that reads it, and only then retire the flag.',
  ].join('\n\n'),
  checks: [
    'List the flags whose values are numbers, addresses or whole documents.',
    'In staging, set one to zero or leave it blank, and see whether anything objects.',
    'Carry over each environment’s own value when you move it.',
  ],
  altText:
    'A decision tree of three questions sorts an entry into a temporary flag, a kill switch or account data, and three noes lead to configuration.',
  drawDiagram,
};

export default plate;
