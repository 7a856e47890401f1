import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../adapters';
import { PAGE_LAYOUT } from '../pageLayout';

export const devicePdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const { width, height, margin } = PAGE_LAYOUT;
    // Only iOS reads `margins`; Android takes them from the document's `@page` rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without `textZoom`, Android's web view scales the document's text by the system font size.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    return uri;
  },
};
