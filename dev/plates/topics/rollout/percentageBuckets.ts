import { drawArrow, drawBox, drawSector, drawText, getPolarPoint } from '../../drawing';
import type { Point, Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const CENTER: Point = [110, 120];
const BUCKET_COUNT = 100;
const BUCKET_DEGREES = 360 / BUCKET_COUNT;
const ROLLOUT_PERCENT = 30;
const EXAMPLE_BUCKET = 22;
const PIPELINE_X = 290;

function drawBucket(bucket: number): Shape {
  const angles = [bucket * BUCKET_DEGREES + 0.5, (bucket + 1) * BUCKET_DEGREES - 0.5] as const;
  if (bucket === EXAMPLE_BUCKET) return drawSector(CENTER, [70, 102], angles, { fill: 'line' });
  const style: ShapeStyle =
    bucket < ROLLOUT_PERCENT ? { fill: 'subject' } : { fill: 'muted', fillOpacity: 0.35 };
  return drawSector(CENTER, [76, 94], angles, style);
}

function drawDiagram(): Shape[] {
  const [markerX, markerY] = getPolarPoint(CENTER, 106, (EXAMPLE_BUCKET + 0.5) * BUCKET_DEGREES);
  return [
    ...Array.from({ length: BUCKET_COUNT }, (_, bucket) => drawBucket(bucket)),
    ...[0, 30, 50, 70].map((bucket) =>
      drawText(String(bucket), getPolarPoint(CENTER, 63, bucket * BUCKET_DEGREES), {
        color: 'muted',
        anchor: 'middle',
      }),
    ),
    drawText(`${ROLLOUT_PERCENT}%`, [110, 100], {
      color: 'subject',
      fontSize: 26,
      anchor: 'middle',
      isBold: true,
    }),
    drawText(`0–${ROLLOUT_PERCENT - 1} are on`, [110, 123], { color: 'subject', anchor: 'middle' }),
    drawBox(
      'checkout.v2\n+ user-46',
      { x: 238, y: 18, width: 104, height: 38 },
      { fill: 'panel', stroke: 'line' },
    ),
    drawArrow([
      [PIPELINE_X, 56],
      [PIPELINE_X, markerY - 16],
    ]),
    drawText('hash', [PIPELINE_X - 8, 72], { color: 'muted', anchor: 'end' }),
    drawText('mod 100', [PIPELINE_X + 8, 72], { color: 'muted' }),
    drawBox(
      `bucket ${EXAMPLE_BUCKET}`,
      { x: 238, y: markerY - 14, width: 104, height: 28 },
      { fill: 'line' },
    ),
    drawArrow([
      [238, markerY],
      [markerX, markerY],
    ]),
    drawArrow([
      [PIPELINE_X, markerY + 14],
      [PIPELINE_X, 142],
    ]),
    drawBox(
      `${EXAMPLE_BUCKET} < ${ROLLOUT_PERCENT}?`,
      { x: 238, y: 144, width: 104, height: 26 },
      { fill: 'panel', stroke: 'line' },
    ),
    drawArrow([
      [PIPELINE_X, 170],
      [PIPELINE_X, 194],
    ]),
    drawText('yes', [PIPELINE_X + 8, 181], { color: 'muted' }),
    drawBox(
      'feature on',
      { x: 238, y: 196, width: 104, height: 26 },
      { fill: 'subject', cornerRadius: 13, isBold: true },
    ),
  ];
}

const plate: PlateSource = {
  id: 1,
  title: 'Percentage buckets',
  body: [
    'A percentage rollout stores no list of people. It hashes the flag key together with a user ID, reduces the result to one of 100 buckets and switches the feature on when the bucket number is below the percentage. Any machine can repeat the calculation and reach the same answer, so a user in bucket 22 is in at 30% and out at 20%.',
    'The share is only approximate. Among 200 users, 30% means 60 on average, and about one flag in twenty will land outside 48 to 72. The inputs must also match byte for byte: if one service lower-cases the ID, or uses a language’s built-in hash that is seeded per process, the same person falls into different buckets on different machines.',
  ].join('\n\n'),
  checks: [
    'Evaluate one user ID in every service and compare the buckets.',
    'See that a user keeps the same bucket after a server restarts.',
    'Count the users who were served the feature and compare their share with the setting.',
  ],
  altText:
    'A flag key and user ID are hashed to bucket 22, which lies within the 30 filled buckets on a ring of 100.',
  drawDiagram,
};

export default plate;
