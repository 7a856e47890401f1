import type { Shape } from './drawing';

/** The default export of each file under `topics/`. */
export interface PlateSource {
  id: number;
  title: string;
  /** Plain text. A blank line separates paragraphs. */
  body: string;
  checks: string[];
  altText: string;
  drawDiagram: () => Shape[];
}
