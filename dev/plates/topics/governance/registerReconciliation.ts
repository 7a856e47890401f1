import { drawCircle, drawCrossMark, drawPath, drawText, getPolarPoint } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const CENTER_Y = 108;
const SET_RADIUS = 84;
const REGISTER_X = 146;
const SERVICE_X = 212;
const MATCHING_COUNT = 39;
const DIFFERING_COUNT = 4;
const REGISTER_ONLY_COUNT = 5;
const SERVICE_ONLY_COUNT = 9;
const SHARED_COUNT = MATCHING_COUNT + DIFFERING_COUNT;
const SHARED_ROW_LENGTHS = [3, 5, 6, 5, 6, 5, 6, 5, 2];
const DOT_SPACING = 14;

/** Lays the shared keys out in centred rows; the last `DIFFERING_COUNT` are mismatches. */
function drawSharedKeys(): Shape[] {
  const points = SHARED_ROW_LENGTHS.flatMap((length, rowIndex) =>
    Array.from({ length }, (_, columnIndex): Point => [
      179 + (columnIndex - (length - 1) / 2) * DOT_SPACING,
      CENTER_Y + (rowIndex - (SHARED_ROW_LENGTHS.length - 1) / 2) * DOT_SPACING,
    ]),
  );
  return points.map((point, index) =>
    index < MATCHING_COUNT ? drawCircle(point, 4, { fill: 'safe' }) : drawCrossMark(point),
  );
}

function drawUnmatchedKeys(
  count: number,
  center: Point,
  degrees: number,
  color: ColorName,
): Shape[] {
  return Array.from({ length: count }, (_, index) =>
    drawCircle(getPolarPoint(center, 56, degrees + (index - (count - 1) / 2) * 14), 4, {
      fill: color,
    }),
  );
}

function drawDiagram(): Shape[] {
  return [
    drawCircle([REGISTER_X, CENTER_Y], SET_RADIUS, {
      stroke: 'line',
      fill: 'line',
      fillOpacity: 0.06,
    }),
    drawCircle([SERVICE_X, CENTER_Y], SET_RADIUS, {
      stroke: 'subject',
      fill: 'line',
      fillOpacity: 0.06,
    }),
    drawText(`register\n${SHARED_COUNT + REGISTER_ONLY_COUNT} keys`, [14, 22], { isBold: true }),
    drawText(`flag service\n${SHARED_COUNT + SERVICE_ONLY_COUNT} keys`, [344, 22], {
      isBold: true,
      anchor: 'end',
      color: 'subject',
    }),
    ...drawSharedKeys(),
    ...drawUnmatchedKeys(REGISTER_ONLY_COUNT, [REGISTER_X + 2, CENTER_Y], 270, 'line'),
    ...drawUnmatchedKeys(SERVICE_ONLY_COUNT, [SERVICE_X + 2, CENTER_Y], 90, 'subject'),
    drawPath('M 94 141 L 52 196', { strokeWidth: 1 }),
    drawText(`${REGISTER_ONLY_COUNT} not found:\ntrace them`, [14, 214]),
    drawPath('M 179 173 V 198', { stroke: 'failure', strokeWidth: 1 }),
    drawText(`${DIFFERING_COUNT} values differ:\nfind out why`, [179, 214], {
      anchor: 'middle',
      color: 'failure',
    }),
    drawPath('M 251 160 L 286 196', { stroke: 'subject', strokeWidth: 1 }),
    drawText(`${SERVICE_ONLY_COUNT} unlisted:\nregister them`, [344, 214], {
      anchor: 'end',
      color: 'subject',
    }),
    drawText(`${MATCHING_COUNT} agree`, [179, 15], { anchor: 'middle', color: 'safe' }),
    drawPath('M 179 23 V 44', { stroke: 'safe', strokeWidth: 1 }),
  ];
}

const plate: PlateSource = {
  id: 109,
  title: 'The register and reality',
  body: [
    'FlagDocket holds what people meant to happen and never contacts the system that serves the flags, so the two drift apart. Reconcile them by key, one environment at a time, leaving out flags already marked Removed. Totals mislead: in the illustration, 48 against 52 suggests four discrepancies, and there are eighteen. Five keys exist only in the register, nine only in the service, and four shared keys have different values.',
    'A CSV import does part of the work. Its preview marks unknown keys as new and known ones as updates, but says nothing of registered flags that the file lacks. Look into differing values before you import over them, because the register may be right and production wrong. A key missing from the service may be proposed and not yet built, cleaned up without a record, or still in the code and running on its default.',
  ].join('\n\n'),
  checks: [
    'Export the live keys and rollouts on the day that you compare them.',
    'Search the code for every key that only the register knows.',
    'Trace each differing value to a change and its author.',
  ],
  altText:
    'Two overlapping sets of dots show an example with 39 flags that agree, 4 whose values differ, 5 only in the register and 9 only in the flag service.',
  drawDiagram,
};

export default plate;
