import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import { t } from '../i18n';
import { FOOT, MARGINS } from '../print';

const GAP = 8;

/**
 * Numbers the pages, and copies the first line of `footPdf` to the foot of each. The line is copied, not written,
 * because only the print engine has a font for a name in any script.
 */
export async function stampFeet(pagesPdf: Uint8Array, footPdf: Uint8Array): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(pagesPdf);
  const source = (await PDFDocument.load(footPdf)).getPage(0);
  const top = source.getHeight() - MARGINS.top;
  const foot = await pdf.embedPage(source, { left: 0, right: source.getWidth(), top, bottom: top - FOOT.height });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const size = FOOT.fontSize;
  const pages = pdf.getPages();

  pages.forEach((page, index) => {
    const number = t('print.page', { page: index + 1, pages: pages.length });
    const x = page.getWidth() - MARGINS.right - font.widthOfTextAtSize(number, size);
    page.drawPage(foot, { x: 0, y: MARGINS.bottom - GAP - FOOT.height });
    page.drawText(number, { x, y: MARGINS.bottom - GAP - size, size, font });
  });
  return pdf.save();
}
