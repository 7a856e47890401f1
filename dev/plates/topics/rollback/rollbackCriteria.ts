import { drawArrow, drawBox, drawText } from '../../drawing';
import type { Bounds, ColorName, Point, Shape } from '../../drawing';
import { drawDecisionNode } from '../../icons';
import type { PlateSource } from '../../plateSource';

const QUESTIONS: { text: string; bounds: Bounds }[] = [
  { text: 'money or data wrong?', bounds: { x: 100, y: 14, width: 164, height: 28 } },
  { text: 'errors over 2% for 5 min?', bounds: { x: 112, y: 68, width: 196, height: 28 } },
  { text: 'worse than\ncontrol?', bounds: { x: 80, y: 126, width: 102, height: 38 } },
  { text: '24 h and 10,000\nrequests seen?', bounds: { x: 214, y: 126, width: 132, height: 38 } },
];
const OUTCOME_Y = 198;
const OUTCOMES: { text: string; x: number; width: number; color: ColorName }[] = [
  { text: 'roll back', x: 14, width: 108, color: 'failure' },
  { text: 'hold', x: 132, width: 62, color: 'subject' },
  { text: 'wait', x: 212, width: 56, color: 'muted' },
  { text: 'advance', x: 276, width: 70, color: 'safe' },
];
const BRANCHES: { answer: string; points: Point[]; labelPoint: Point; color: ColorName }[] = [
  {
    answer: 'yes',
    points: [
      [100, 28],
      [40, 28],
      [40, 195],
    ],
    labelPoint: [58, 18],
    color: 'failure',
  },
  {
    answer: 'no',
    points: [
      [210, 42],
      [210, 65],
    ],
    labelPoint: [218, 53],
    color: 'line',
  },
  {
    answer: 'yes',
    points: [
      [140, 96],
      [140, 123],
    ],
    labelPoint: [148, 109],
    color: 'line',
  },
  {
    answer: 'no',
    points: [
      [280, 96],
      [280, 123],
    ],
    labelPoint: [288, 109],
    color: 'line',
  },
  {
    answer: 'yes',
    points: [
      [100, 164],
      [100, 195],
    ],
    labelPoint: [73, 178],
    color: 'failure',
  },
  {
    answer: 'no',
    points: [
      [163, 164],
      [163, 195],
    ],
    labelPoint: [171, 178],
    color: 'subject',
  },
  {
    answer: 'no',
    points: [
      [240, 164],
      [240, 195],
    ],
    labelPoint: [248, 178],
    color: 'muted',
  },
  {
    answer: 'yes',
    points: [
      [311, 164],
      [311, 195],
    ],
    labelPoint: [319, 178],
    color: 'safe',
  },
];

function drawDiagram(): Shape[] {
  return [
    drawText('example', [344, 20], { color: 'muted', anchor: 'end' }),
    ...BRANCHES.flatMap(({ answer, points, labelPoint, color }) => [
      drawArrow(points, { stroke: color }),
      drawText(answer, labelPoint, { color }),
    ]),
    ...QUESTIONS.map(({ text, bounds }) => drawDecisionNode(text, bounds)),
    ...OUTCOMES.map(({ text, x, width, color }) =>
      drawBox(
        text,
        { x, y: OUTCOME_Y, width, height: 28 },
        { fill: color, isBold: true, cornerRadius: 14 },
      ),
    ),
  ];
}

const plate: PlateSource = {
  id: 80,
  title: 'Set rollback criteria first',
  body: [
    'Halfway through a launch, every bad number has a hopeful explanation and the people watching have weeks invested in the result. Criteria agreed the day before turn that argument into a lookup. They should be usable by any responder, without permission from the feature’s author.',
    'Order the questions by how permanent the harm is. In this sample tree, a single wrong charge or damaged record ends the rollout. Raised errors first prompt a comparison with the control group: if both groups suffer equally, the cause may lie elsewhere, so hold and investigate. Calm graphs permit the next step only after enough traffic has passed. Choose your own figures, and give doubt a deadline: a hold that nobody can explain within half an hour becomes a rollback.',
  ].join('\n\n'),
  checks: [
    'Ask someone outside the project to reach a verdict from the live dashboard.',
    'Link each question to the query that answers it.',
    'Verify that the person on call has the right to change this flag.',
  ],
  altText:
    'A decision tree asks about damaged data, raised errors, the control group and traffic volume, and ends in roll back, hold, wait or advance.',
  drawDiagram,
};

export default plate;
