import { PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { openPdf } from './openPdf';
import type { OpenPaper } from './types';

let worker: PDFWorker | undefined;

export const openPdfInWorker: OpenPaper = (props, signal) => {
  worker ??= PDFWorker.create({
    port: new Worker(new URL('./pdfWorker', window.location.href)),
    verbosity: VerbosityLevel.ERRORS,
  });
  return openPdf(props, signal, worker);
};
