import { drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const SEMANTIC_ORDER = ['2.2.0', '2.9.0', '2.10.0', '2.11.0', '3.0.0', '10.0.0'];
const TEXT_ORDER = [...SEMANTIC_ORDER].sort();
const THRESHOLD = '2.10.0';
const SLOT_WIDTH = 55;
const SEMANTIC_Y = 74;
const TEXT_Y = 156;

function getVersionX(order: string[], version: string): number {
  return 14 + (order.indexOf(version) + 0.5) * SLOT_WIDTH;
}

function isAdmitted(order: string[], version: string): boolean {
  return order.indexOf(version) >= order.indexOf(THRESHOLD);
}

function drawAdmittedRange(order: string[], y: number): Shape {
  const x = getVersionX(order, THRESHOLD) - SLOT_WIDTH / 2;
  return drawRectangle(
    { x, y, width: 344 - x, height: 40 },
    { fill: 'subject', fillOpacity: 0.15, stroke: 'subject', strokeWidth: 1 },
  );
}

function drawVersion(version: string): Shape[] {
  const semanticX = getVersionX(SEMANTIC_ORDER, version);
  const textX = getVersionX(TEXT_ORDER, version);
  const isCorrect = isAdmitted(SEMANTIC_ORDER, version) === isAdmitted(TEXT_ORDER, version);
  const color = isCorrect ? 'line' : 'failure';
  const middleY = (SEMANTIC_Y + TEXT_Y) / 2;
  return [
    drawPath(
      `M ${semanticX} ${SEMANTIC_Y} C ${semanticX} ${middleY} ${textX} ${middleY} ${textX} ${TEXT_Y}`,
      { stroke: isCorrect ? 'muted' : 'failure', strokeWidth: isCorrect ? 1 : 2 },
    ),
    drawCircle([semanticX, SEMANTIC_Y], 4, { fill: 'line' }),
    drawCircle([textX, TEXT_Y], 4, { fill: color }),
    drawText(version, [semanticX, SEMANTIC_Y - 17], { anchor: 'middle' }),
    drawText(version, [textX, TEXT_Y + 17], { anchor: 'middle', color }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawText('semantic order', [14, 26], { isBold: true }),
    drawText(`rule: at least ${THRESHOLD}`, [344, 26], { color: 'subject', anchor: 'end' }),
    drawAdmittedRange(SEMANTIC_ORDER, SEMANTIC_Y - 32),
    drawAdmittedRange(TEXT_ORDER, TEXT_Y - 8),
    drawPath(`M 14 ${SEMANTIC_Y} H 344 M 14 ${TEXT_Y} H 344`, { stroke: 'muted', strokeWidth: 1 }),
    ...SEMANTIC_ORDER.flatMap(drawVersion),
    drawText('text order', [14, 222], { isBold: true }),
    drawText('shut out', [42, 199], { color: 'failure', anchor: 'middle' }),
    drawText('too old, let in', [234, 199], { color: 'failure', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 16,
  title: 'Version targeting',
  body: [
    'Version numbers look like decimals and are stored as text, but sort like neither. Text comparison goes character by character, so 2.9.0 comes after 2.10.0 because 9 follows 1. Read as a decimal, 2.10 equals 2.1. Semantic comparison splits at the dots and compares each part as an integer.',
    'The mistake can sleep for years, until some part reaches two digits. A text rule for “at least 2.10.0” then admits 2.2.0 and 2.9.0, which lack the required code, and will one day reject 10.0.0. Pre-releases need thought even with the right operator: 2.10.0-beta.1 ranks below 2.10.0, so your testers miss the feature. Where a platform supplies an ever-increasing integer build number, targeting that avoids both problems.',
  ].join('\n\n'),
  checks: [
    'Try the rule with the versions just below and above its threshold.',
    'Send a pre-release version and one that cannot be parsed.',
    'Give iOS, Android and the web a version threshold each.',
  ],
  altText:
    'Six versions in numeric order are joined by crossing lines to their text order, where a rule for at least 2.10.0 gets three of them wrong.',
  drawDiagram,
};

export default plate;
