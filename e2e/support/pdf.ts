import type { Page } from '@playwright/test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface PdfText {
  bytes: Buffer;
  /** Each page's words, with every run of white space made one space. */
  pages: string[];
  text: string;
  /** Of the first page, in whole points. */
  size: { width: number; height: number };
}

export async function readPdf(bytes: Buffer): Promise<PdfText> {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const words = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join('');
    // A font may give a look-alike code for a character, such as a radical for an ideograph.
    pages.push(words.normalize('NFKC').replace(/\s+/g, ' '));
  }
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  await pdf.destroy();
  return { bytes, pages, text: pages.join(' '), size: { width: Math.round(width), height: Math.round(height) } };
}

/** The page that `action` sends to the print dialog, which a test cannot open. */
export async function printedHtml(page: Page, action: () => Promise<unknown>): Promise<string> {
  const printing = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      const catchPrint = ({ target }: Event): void => {
        if (!(target instanceof HTMLIFrameElement) || !target.contentWindow) return;
        target.contentWindow.print = () => resolve(target.srcdoc);
        document.removeEventListener('load', catchPrint, true);
      };
      document.addEventListener('load', catchPrint, true);
    }),
  }));
  await action();
  return printing.evaluate(({ html }) => html);
}

/** Runs HTML through the engine behind Chromium's "Save as PDF". */
export async function pdfOf(page: Page, html: string): Promise<Buffer> {
  const printer = await page.context().newPage();
  await printer.setContent(html);
  const bytes = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();
  return bytes;
}

/** What `action` prints, as a real PDF with its text read back. */
export async function printedPdf(page: Page, action: () => Promise<unknown>): Promise<PdfText> {
  return readPdf(await pdfOf(page, await printedHtml(page, action)));
}
