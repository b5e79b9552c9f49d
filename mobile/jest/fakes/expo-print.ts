import { PDFDocument } from '@cantoo/pdf-lib';
import { randomUUID } from 'expo-crypto';
import type { FilePrintOptions, FilePrintResult } from 'expo-print';

import { leaveInCache } from './expo-file-system';

/** Like the real one, it leaves a file with a random name in the cache. Its two pages hold only a line. */
export const printToFileAsync = jest.fn(
  async ({ width = 612, height = 792 }: FilePrintOptions): Promise<FilePrintResult> => {
    const pdf = await PDFDocument.create();
    for (const y of [1, 2]) pdf.addPage([width, height]).drawLine({ start: { x: 0, y }, end: { x: width, y } });
    return { uri: leaveInCache(`Print/${randomUUID()}.pdf`, await pdf.save()), numberOfPages: pdf.getPageCount() };
  },
);
