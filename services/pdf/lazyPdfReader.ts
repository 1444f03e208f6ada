import type { PdfReader } from './pdfReader';

/** Evaluates pdf.js and its polyfills on the first analysis, not at start-up. */
export const lazyPdfReader: PdfReader = {
  async analyzePdf(source, options) {
    // Metro, Jest and tsx all defer an inline `require`; Jest cannot run `import()`.
    const { analyzePdf }: typeof import('./analyzePdf') = require('./analyzePdf');
    return analyzePdf(source, options);
  },
};
