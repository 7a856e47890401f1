import { drawBox, drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const LEFT_X = 16;
const BAR_WIDTH = 326;
const VISITS_PER_DOT = 250;
const DOTS_PER_COLUMN = 4;
const DOT_SPACING = 13;
const CAUSE_GAP = 16;
const CAUSES = [
  { name: 'old app versions', visitCount: 9000 },
  { name: 'stale\ncaches', visitCount: 4000 },
  { name: 'account\noverrides', visitCount: 4000 },
  { name: 'failed\nfetches', visitCount: 3000 },
];

function getGroupWidth(visitCount: number): number {
  return (visitCount / VISITS_PER_DOT / DOTS_PER_COLUMN) * DOT_SPACING;
}

function drawCause(name: string, visitCount: number, left: number): Shape[] {
  const centerX = left + getGroupWidth(visitCount) / 2;
  const dots = Array.from({ length: visitCount / VISITS_PER_DOT }, (_, index) => {
    const x = left + (Math.floor(index / DOTS_PER_COLUMN) + 0.5) * DOT_SPACING;
    return drawCircle([x, 142 + (index % DOTS_PER_COLUMN) * DOT_SPACING], 4.5, { fill: 'subject' });
  });
  return [
    drawText(visitCount.toLocaleString('en-GB'), [centerX, 124], {
      color: 'subject',
      anchor: 'middle',
      isBold: true,
    }),
    ...dots,
    drawText(name, [centerX, 205], { anchor: 'middle' }),
  ];
}

function drawDiagram(): Shape[] {
  const remainderX = LEFT_X + BAR_WIDTH * 0.99;
  const causes = CAUSES.flatMap(({ name, visitCount }, index) => {
    const offset = CAUSES.slice(0, index).reduce(
      (sum, cause) => sum + getGroupWidth(cause.visitCount) + CAUSE_GAP,
      0,
    );
    return drawCause(name, visitCount, LEFT_X + 7 + offset);
  });
  return [
    drawText('flag set to 100%', [LEFT_X, 22], { isBold: true }),
    drawText('1% on the old path', [342, 22], { color: 'subject', anchor: 'end' }),
    drawBox(
      '99% of 2,000,000 visits on the new path',
      { x: LEFT_X, y: 34, width: remainderX - LEFT_X - 1, height: 28 },
      { fill: 'safe', cornerRadius: 2 },
    ),
    drawRectangle(
      { x: remainderX, y: 34, width: BAR_WIDTH * 0.01, height: 28 },
      { fill: 'subject', cornerRadius: 0 },
    ),
    drawPath(`M ${remainderX} 62 C ${remainderX} 88 ${LEFT_X} 76 ${LEFT_X} 110 H 342 V 62 Z`, {
      fill: 'subject',
      fillOpacity: 0.2,
    }),
    drawText(`1 dot = ${VISITS_PER_DOT} visits`, [336, 101], { color: 'subject', anchor: 'end' }),
    drawRectangle(
      { x: LEFT_X, y: 110, width: BAR_WIDTH, height: 116 },
      { stroke: 'subject', strokeWidth: 1, cornerRadius: 2 },
    ),
    ...causes,
  ];
}

const plate: PlateSource = {
  id: 10,
  title: 'The last 1%',
  body: [
    'A setting of 100% covers only the clients that reach the percentage rule, and some never get that far. Old app versions lack the feature, cached values linger, an override matches earlier, or the fetch fails and the code uses its default.',
    'With two million visits a day and 99% on the new path, the remainder rounds to nothing on a chart, yet it is 20,000 visits, and they are not a random selection: an override is often there because an important customer asked for it. Each cause needs a different remedy, and only the stale caches are sure to clear by waiting. Declare the rollout finished when the old path has gone silent, and keep its backend running until then.',
  ].join('\n\n'),
  checks: [
    'Log every use of the old path with its reason and client version.',
    'Review the overrides that still serve off.',
    'Change the default in code once the new path is the safer one.',
  ],
  altText:
    'The final one per cent of a full rollout bar is magnified into 20,000 visits: old apps, stale caches, overrides and failed fetches.',
  drawDiagram,
};

export default plate;
