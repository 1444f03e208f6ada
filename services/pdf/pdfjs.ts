/** The only module that imports the patched pdf.js. See docs/pdfjs-patch.md. */
import './polyfills';

import { DecodeStream, setVerbosityLevel } from 'pdfjs-dist/build/pdf.worker.mjs';

const VERBOSITY_ERRORS = 0;

setVerbosityLevel(VERBOSITY_ERRORS);
// Bounds the streams that pdf.js decodes for itself: object and cross-reference streams.
DecodeStream.maxBufferLength = 2 ** 28;

export * from 'pdfjs-dist/build/pdf.worker.mjs';
