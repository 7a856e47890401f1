import { drawBox, drawLine, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

interface TestRun {
  heading: string;
  order: string[];
  hasTeardown: boolean;
}

const WRITER_TEST = 'C sets on';
const READER_TEST = 'A needs off';
const UNRELATED_TEST = 'B';
const RUNS: TestRun[] = [
  {
    heading: 'usual\norder',
    order: [READER_TEST, UNRELATED_TEST, WRITER_TEST],
    hasTeardown: false,
  },
  { heading: 'shuffled', order: [WRITER_TEST, UNRELATED_TEST, READER_TEST], hasTeardown: false },
  {
    heading: 'shuffled\n+ reset',
    order: [WRITER_TEST, UNRELATED_TEST, READER_TEST],
    hasTeardown: true,
  },
];
const LEFT = 80;
const RIGHT = 342;
const TEST_WIDTH = 84;
const TEST_PITCH = 89;

function drawRun({ heading, order, hasTeardown }: TestRun, runIndex: number): Shape[] {
  const top = 16 + runIndex * 74;
  const onY = top + 34;
  const offY = top + 54;
  const writerIndex = order.indexOf(WRITER_TEST);
  const writerX = LEFT + writerIndex * TEST_PITCH;
  const setX = writerX + 14;
  const writerEndX = writerX + TEST_WIDTH;
  const isLeaking = !hasTeardown && writerIndex < order.indexOf(READER_TEST);
  const onEndX = hasTeardown ? writerEndX : RIGHT;
  const resetPoints: Point[] = hasTeardown
    ? [
        [onEndX, offY],
        [RIGHT, offY],
      ]
    : [];
  const testShapes = order.map((name, index) => {
    const bounds = { x: LEFT + index * TEST_PITCH, y: top, width: TEST_WIDTH, height: 24 };
    return drawBox(
      name,
      bounds,
      isLeaking && name === READER_TEST ? { fill: 'failure', isBold: true } : { stroke: 'safe' },
    );
  });
  const leakShapes = [
    drawRectangle(
      { x: writerEndX, y: onY, width: RIGHT - writerEndX, height: 20 },
      { fill: 'failure', fillOpacity: 0.18, cornerRadius: 0 },
    ),
    drawText('still on, so A fails', [(writerEndX + RIGHT) / 2, onY + 11], {
      anchor: 'middle',
      color: 'failure',
    }),
  ];
  const resetLabel = drawText('teardown restores off', [writerEndX + 10, onY + 8], {
    color: 'safe',
  });
  return [
    drawText(heading, [16, top + 13], { isBold: true }),
    drawText('flag', [16, offY - 6], { color: 'subject' }),
    ...testShapes,
    drawBox(
      'on',
      { x: setX, y: onY, width: writerEndX - setX, height: 20 },
      { fill: 'subject', fillOpacity: 0.18, color: 'subject', cornerRadius: 0 },
    ),
    ...(isLeaking ? leakShapes : []),
    ...(hasTeardown ? [resetLabel] : []),
    drawLine([[LEFT, offY], [setX, offY], [setX, onY], [onEndX, onY], ...resetPoints], {
      stroke: 'subject',
      strokeWidth: 2,
    }),
  ];
}

function drawDiagram(): Shape[] {
  return RUNS.flatMap(drawRun);
}

const plate: PlateSource = {
  id: 36,
  title: 'Flag state leaks between tests',
  body: [
    'An override written to a shared flag client outlives the test that wrote it. Test C switches a flag on and finishes; test A assumes the default and takes whatever it finds. As long as A happens to run first, both pass. Rename a file or split the suite across workers and A fails, although nobody has touched it and it passes alone.',
    'Retrying A only buries the evidence. Give every test a fresh flag store, or restore the values in a teardown hook that runs even after a failed assertion. Resetting is not enough for parallel tests that share a remote environment, because one can change the value while another is reading it. There, create a separate user for each test and target the override at that user.',
  ].join('\n\n'),
  checks: [
    'Run the suite in random order and keep the seed of any failure.',
    'Compare the shared environment’s flags before and after an end-to-end run.',
    'Abort a test midway and look for its override afterwards.',
  ],
  altText:
    'Three test runs with the flag’s value traced beneath each: A passes before C, fails after C leaves the flag on, and passes again once a teardown resets it.',
  drawDiagram,
};

export default plate;
