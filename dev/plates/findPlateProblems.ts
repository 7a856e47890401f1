import { CANVAS_HEIGHT, CANVAS_WIDTH, MIN_FONT_SIZE } from './drawing';
import type { Bounds, LabelLayout } from './drawing';
import type { PlateSource } from './plateSource';

const CANVAS: Bounds = { x: 0, y: 0, width: CANVAS_WIDTH, height: CANVAS_HEIGHT };
const CANVAS_MARGIN = 8;
const BOX_PADDING = 2;

function isInside(inner: Bounds, outer: Bounds, margin: number): boolean {
  return (
    inner.x >= outer.x + margin &&
    inner.y >= outer.y + margin &&
    inner.x + inner.width <= outer.x + outer.width - margin &&
    inner.y + inner.height <= outer.y + outer.height - margin
  );
}

function isOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function findLabelProblems(label: LabelLayout, laterLabels: LabelLayout[]): string[] {
  const problems = laterLabels
    .filter((other) => isOverlapping(label.bounds, other.bounds))
    .map((other) => `overlaps "${other.text}"`);
  if (label.fontSize < MIN_FONT_SIZE) problems.push(`has fontSize ${label.fontSize}`);
  if (!isInside(label.bounds, CANVAS, CANVAS_MARGIN)) problems.push('crosses the canvas margin');
  if (label.container && !isInside(label.bounds, label.container, BOX_PADDING)) {
    problems.push('overflows its box');
  }
  return problems.map((problem) => `label "${label.text}" ${problem}`);
}

/** Lists the layout and length rules that `plate` breaks. */
export function findPlateProblems(plate: PlateSource): string[] {
  const labels = plate.drawDiagram().flatMap((shape) => shape.labels);
  const problems = labels.flatMap((label, index) =>
    findLabelProblems(label, labels.slice(index + 1)),
  );
  const wordCount = plate.body.split(/\s+/).length;
  if (wordCount < 90 || wordCount > 160) {
    problems.push(`body has ${wordCount} words, expected 90–160`);
  }
  if (plate.checks.length < 2 || plate.checks.length > 4) {
    problems.push(`has ${plate.checks.length} checks, expected 2–4`);
  }
  return problems.map((problem) => `Plate ${plate.id}: ${problem}`);
}
