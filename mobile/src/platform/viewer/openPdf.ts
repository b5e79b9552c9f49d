import {
  getDocument,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFPageProxy,
  type PDFWorker,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { bundledResources } from './pdfResources';
import { CHUNK_BYTES, readBytes } from './readBytes';
import type { Paper, Sheet, ViewerProps } from './types';

function sheetOf(page: PDFPageProxy): Sheet {
  const { width, height } = page.getViewport({ scale: 1 });
  return {
    shape: height / width,
    async draw(canvas, turns, signal) {
      const scale = canvas.width / (turns % 2 ? height : width);
      const task = page.render({ canvas, viewport: page.getViewport({ scale, rotation: page.rotate + turns * 90 }) });
      signal.addEventListener('abort', () => task.cancel());
      await task.promise;
    },
    async text() {
      const { items } = await page.getTextContent();
      return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
    },
    release: () => void page.cleanup(),
  };
}

/** Reads only the parts of the file that the pages on screen need. */
export async function openPdf(props: ViewerProps, signal: AbortSignal, worker?: PDFWorker): Promise<Paper> {
  const { read, sizeBytes, password, onProblem } = props;
  signal.throwIfAborted();
  const range = new PDFDataRangeTransport(sizeBytes, null);
  range.requestDataRange = (start, end) =>
    void readBytes(read, start, end)
      .then((bytes) => signal.aborted || range.onDataRange(start, bytes))
      .catch(() => onProblem('unreadable'));
  const task = getDocument({
    range,
    worker,
    password,
    rangeChunkSize: CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
    ...bundledResources(() => void onProblem('incomplete')),
  });
  signal.addEventListener('abort', () => void task.destroy());
  const pdf = await task.promise;
  return { sheetCount: pdf.numPages, sheet: async (index) => sheetOf(await pdf.getPage(index + 1)) };
}
