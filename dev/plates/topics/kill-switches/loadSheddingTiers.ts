import { drawCrossMark, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const BASELINE_Y = 200;
const POINTS_PER_PERCENT = 1.22;
const COLUMN_WIDTH = 46;
const SURGE_FACTOR = 1.8;
const TIERS: { name: string; load: number; color: ColorName; fillOpacity: number }[] = [
  { name: 'checkout', load: 30, color: 'safe', fillOpacity: 1 },
  { name: 'search', load: 20, color: 'safe', fillOpacity: 0.6 },
  { name: 'suggestions', load: 15, color: 'subject', fillOpacity: 1 },
  { name: 'previews', load: 10, color: 'subject', fillOpacity: 0.6 },
];
const COLUMNS = [
  { label: 'normal', factor: 1, tierCount: 4, x: 18 },
  { label: 'surge', factor: SURGE_FACTOR, tierCount: 4, x: 80 },
  { label: 'cut 1', factor: SURGE_FACTOR, tierCount: 3, x: 142 },
  { label: 'cut 2', factor: SURGE_FACTOR, tierCount: 2, x: 204 },
];

function sumLoad(tierCount: number, factor: number): number {
  return factor * TIERS.slice(0, tierCount).reduce((sum, { load }) => sum + load, 0);
}

function getLoadY(load: number): number {
  return BASELINE_Y - load * POINTS_PER_PERCENT;
}

function drawColumn({ label, factor, tierCount, x }: (typeof COLUMNS)[number]): Shape[] {
  const total = sumLoad(tierCount, factor);
  const centerX = x + COLUMN_WIDTH / 2;
  const blocks = TIERS.map(({ load, color, fillOpacity }, index) => {
    const bounds = {
      x,
      y: getLoadY(sumLoad(index + 1, factor)),
      width: COLUMN_WIDTH,
      height: load * factor * POINTS_PER_PERCENT - 2,
    };
    const style: ShapeStyle =
      index < tierCount
        ? { fill: color, fillOpacity }
        : { stroke: color, strokeWidth: 1, isDashed: true };
    return drawRectangle(bounds, { ...style, cornerRadius: 2 });
  });
  return [
    ...blocks,
    drawText(label, [centerX, 209], { anchor: 'middle', color: 'muted' }),
    drawText(`${Math.round(total)}%`, [centerX, 224], {
      anchor: 'middle',
      color: total > 100 ? 'failure' : 'safe',
      fontSize: 13,
      isBold: true,
    }),
  ];
}

function drawDiagram(): Shape[] {
  const capacityY = getLoadY(100);
  const tierLabels = TIERS.map(({ name, load, color }, index) =>
    drawText(name, [260, getLoadY(sumLoad(index, SURGE_FACTOR) + load * SURGE_FACTOR * 0.6)], {
      color,
    }),
  );
  return [
    drawText('demand on the database', [18, 20], { color: 'muted' }),
    ...COLUMNS.flatMap(drawColumn),
    ...tierLabels,
    drawCrossMark([165, getLoadY(127)], 'subject'),
    drawCrossMark([227, getLoadY(127)], 'subject'),
    drawCrossMark([227, getLoadY(108)], 'subject'),
    drawPath(`M 14 ${capacityY} H 254`, { strokeWidth: 2 }),
    drawText('capacity', [16, capacityY - 11], { isBold: true }),
  ];
}

const plate: PlateSource = {
  id: 25,
  title: 'Shedding load in tiers',
  body: [
    'An overloaded system slows for everybody, the customer who is paying as much as the one glancing at a preview. Tiered switches let you choose what suffers. Rank features by how little they would be missed, measure what each costs at the bottleneck, and give every tier a single switch.',
    'An illustrative shop normally uses 75% of its database capacity. A sale multiplies traffic by 1.8, and demand becomes 135%. Dropping previews brings it to 117%, which is still an outage; dropping suggestions as well reaches 90%, with search and checkout intact. Knowing those figures lets you cut both tiers at once. The saving is real only if the check comes before the expensive query, and if clients do not answer a refusal by retrying.',
  ].join('\n\n'),
  checks: [
    'Measure each tier’s share of the scarcest resource at peak.',
    'See that the query rate falls when a tier is switched off.',
    'View the main pages with all optional tiers removed.',
  ],
  altText:
    'Stacked columns show load rising from 75 to 135 per cent of capacity, then falling to 117 and 90 as previews and suggestions are cut.',
  drawDiagram,
};

export default plate;
