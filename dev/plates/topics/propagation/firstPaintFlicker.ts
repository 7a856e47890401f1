import { drawBox, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

type Frame = 'blank' | 'old' | 'new';

const FRAME_MILLISECONDS = [0, 300, 600, 900];
const FIRST_PAINT_MILLISECONDS = 300;
const CLIENT_FETCH_MILLISECONDS = 900;
const FRAME_WIDTH = 72;
const FRAME_HEIGHT = 62;
const FRAME_PITCH = 80;
const FIRST_FRAME_X = 23;
const STRIP_HEIGHT = 82;

function getFrame(milliseconds: number, valueArrivalMilliseconds: number): Frame {
  if (milliseconds < FIRST_PAINT_MILLISECONDS) return 'blank';
  return milliseconds < valueArrivalMilliseconds ? 'old' : 'new';
}

function drawFrame(frame: Frame, [x, y]: Point): Shape[] {
  const outline = drawRectangle(
    { x, y, width: FRAME_WIDTH, height: FRAME_HEIGHT },
    { fill: 'background', stroke: 'muted', strokeWidth: 1, cornerRadius: 3 },
  );
  if (frame === 'blank') return [outline];
  const offer = drawBox(
    'offer',
    { x: x + 6, y: y + 16, width: 60, height: 18 },
    { fill: 'subject', cornerRadius: 2 },
  );
  return [
    outline,
    drawRectangle({ x: x + 6, y: y + 6, width: 36, height: 4 }, { fill: 'muted', cornerRadius: 2 }),
    ...(frame === 'new' ? [offer] : []),
    drawBox(
      'pay',
      { x: x + 6, y: y + (frame === 'new' ? 39 : 16), width: 60, height: 18 },
      { fill: 'line', cornerRadius: 9 },
    ),
  ];
}

function drawFilmStrip(top: number, valueArrivalMilliseconds: number): Shape[] {
  const perforations = Array.from({ length: 27 }, (_, index) =>
    [top + 3, top + STRIP_HEIGHT - 7].map((y) =>
      drawRectangle(
        { x: 20 + index * 12, y, width: 6, height: 4 },
        { fill: 'muted', fillOpacity: 0.5, cornerRadius: 1 },
      ),
    ),
  );
  return [
    drawRectangle({ x: 15, y: top, width: 328, height: STRIP_HEIGHT }, { fill: 'panel' }),
    ...perforations.flat(),
    ...FRAME_MILLISECONDS.flatMap((milliseconds, index) =>
      drawFrame(getFrame(milliseconds, valueArrivalMilliseconds), [
        FIRST_FRAME_X + index * FRAME_PITCH,
        top + 10,
      ]),
    ),
  ];
}

function drawPointer([x, y]: Point): Shape {
  return drawPath(`M ${x} ${y} v 15 l 4 -3.5 l 3 6 l 3 -1.5 l -3 -6 h 5 Z`, {
    fill: 'failure',
    stroke: 'background',
    strokeWidth: 1,
  });
}

function drawDiagram(): Shape[] {
  return [
    drawText('value fetched after paint', [16, 18], { isBold: true }),
    drawText('the button moves', [342, 18], { anchor: 'end', color: 'failure' }),
    ...drawFilmStrip(28, CLIENT_FETCH_MILLISECONDS),
    ...[2, 3].map((index) => drawPointer([FIRST_FRAME_X + index * FRAME_PITCH + 58, 66])),
    ...FRAME_MILLISECONDS.map((milliseconds, index) =>
      drawText(`${milliseconds} ms`, [FIRST_FRAME_X + index * FRAME_PITCH + FRAME_WIDTH / 2, 120], {
        anchor: 'middle',
        color: 'muted',
      }),
    ),
    ...drawFilmStrip(130, 0),
    drawText('value sent with the page', [16, 223], { isBold: true }),
    drawText('nothing moves', [342, 223], { anchor: 'end', color: 'safe' }),
  ];
}

const plate: PlateSource = {
  id: 59,
  title: 'Flicker on first paint',
  body: [
    'A screen that renders before its flags arrive has to guess, and then correct itself in full view. In these example frames the default layout appears at 300 milliseconds and the real value lands at 900. An offer pushes in above the pay button just as the customer aims for it, and the tap goes to the wrong thing. Only people assigned the non-default variant suffer the jump, so an experiment ends up measuring the flicker along with the design.',
    'The best cure is to have the answer before drawing: evaluate on the server and embed the values in the page, or start an app from those saved last time. Failing that, reserve the affected space with a neutral placeholder and a short timeout. Once a screen is visible, keep its variant and apply late arrivals at the next navigation.',
  ].join('\n\n'),
  checks: [
    'Record a first visit on a throttled connection and step through the frames.',
    'Compare layout shift between the two variants.',
    'Make sure the browser starts from the same values that the server rendered.',
  ],
  altText:
    'Two film strips of a page loading: in the first a late flag inserts an offer where the pointer was aiming at the pay button; in the second the layout is right from first paint.',
  drawDiagram,
};

export default plate;
