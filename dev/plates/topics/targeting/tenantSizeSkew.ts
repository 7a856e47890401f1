import { drawArrow, drawBox, drawRectangle, drawText } from '../../drawing';
import type { Bounds, Shape, TextStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const ACCOUNT_COUNT = 20;
const ZIPF_EXPONENT = 1.2;
const ENABLED_RANKS = [1, 11];
const RANKS = Array.from({ length: ACCOUNT_COUNT }, (_, index) => index + 1);
const TREEMAP: Bounds = { x: 152, y: 40, width: 192, height: 140 };
const TREEMAP_COLUMNS = [
  [1],
  [2, 3],
  [4, 5, 6, 7],
  [8, 9, 10, 11, 12],
  [13, 14, 15, 16, 17, 18, 19, 20],
];

function sumWeights(ranks: number[]): number {
  return ranks.reduce((sum, rank) => sum + rank ** -ZIPF_EXPONENT, 0);
}

function getTrafficShare(ranks: number[]): number {
  return sumWeights(ranks) / sumWeights(RANKS);
}

function drawAccount(rank: number, { x, y, width, height }: Bounds): Shape {
  const bounds = { x: x + 1, y: y + 1, width: width - 2, height: height - 2 };
  return ENABLED_RANKS.includes(rank)
    ? drawBox(String(rank), bounds, { fill: 'subject', cornerRadius: 2, isBold: true })
    : drawRectangle(bounds, { fill: 'muted', fillOpacity: 0.28, cornerRadius: 2 });
}

function drawTreemap(): Shape[] {
  return TREEMAP_COLUMNS.flatMap((ranks, columnIndex) => {
    const x =
      TREEMAP.x + TREEMAP.width * getTrafficShare(TREEMAP_COLUMNS.slice(0, columnIndex).flat());
    const width = TREEMAP.width * getTrafficShare(ranks);
    const heightPerWeight = TREEMAP.height / sumWeights(ranks);
    return ranks.map((rank, index) =>
      drawAccount(rank, {
        x,
        y: TREEMAP.y + heightPerWeight * sumWeights(ranks.slice(0, index)),
        width,
        height: heightPerWeight * sumWeights([rank]),
      }),
    );
  });
}

function drawDiagram(): Shape[] {
  const totalStyle: TextStyle = { color: 'subject', fontSize: 22, anchor: 'middle', isBold: true };
  const accountPercent = (100 * ENABLED_RANKS.length) / ACCOUNT_COUNT;
  return [
    drawText('20 accounts', [66, 24], { anchor: 'middle' }),
    drawText('the same, sized by requests', [248, 24], { anchor: 'middle' }),
    ...RANKS.map((rank, index) =>
      drawAccount(rank, {
        x: 14 + (index % 4) * 26,
        y: 40 + Math.floor(index / 4) * 28,
        width: 26,
        height: 28,
      }),
    ),
    drawArrow([
      [124, 110],
      [146, 110],
    ]),
    ...drawTreemap(),
    drawText(`${accountPercent}%`, [66, 200], totalStyle),
    drawText('of accounts', [66, 220], { color: 'muted', anchor: 'middle' }),
    drawText(`${Math.round(100 * getTrafficShare(ENABLED_RANKS))}%`, [248, 200], totalStyle),
    drawText('of traffic', [248, 220], { color: 'muted', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 18,
  title: 'Tenant size skews exposure',
  body: [
    'Bucketing by account counts a sole trader and a national retailer as one each. Your database does not. In business software a few tenants commonly generate most of the work, so the percentage on the flag says little about the load or revenue at stake.',
    'The twenty accounts modelled here shrink with rank, and the largest sends 35% of all requests. Enabling two of them is 10% of accounts, yet could be anything from 2% of traffic to 50%; the pair shown sends 37%. Picking only small accounts misleads too, because the rollout looks effortless until one small increase happens to include the giant. Take the biggest tenants out of the percentage rule and schedule each by name, after mid-sized accounts have proved the feature.',
  ].join('\n\n'),
  checks: [
    'Total last week’s requests for the accounts that the next step will add.',
    'Report exposure by accounts and by traffic.',
    'Inspect errors per tenant, so that the largest cannot drown out the rest.',
  ],
  altText:
    'Two of twenty equal tiles are enabled, but when the tiles are resized by traffic those same two accounts cover 37 per cent of the area.',
  drawDiagram,
};

export default plate;
