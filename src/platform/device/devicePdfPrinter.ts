import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../adapters';
import { PAGE_LAYOUT } from '../pageLayout';

export const devicePdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const { width, height, margin } = PAGE_LAYOUT;
    // Only iOS reads `margins`; Android takes them from the document's `@page` rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    return uri;
  },
};
