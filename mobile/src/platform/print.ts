import { fileNameOf } from '@care-binder/core/files';
import { MARGINS, pagesAndFoot, type PageSetup, type Paper, type PrintDocument } from '@care-binder/core/print';
import { stampFeet } from '@care-binder/core/stamping';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { shareFile } from './shareFile';

async function render(html: string, { width, height }: Paper): Promise<Uint8Array> {
  // iOS takes its margins from here, and Android from the page's own CSS. Android would apply the phone's text size.
  const file = new File((await printToFileAsync({ html, width, height, margins: MARGINS, textZoom: 100 })).uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Makes the PDF on the device and opens the share sheet. */
export async function sharePdf(printed: PrintDocument, setup: PageSetup): Promise<void> {
  const { pages, foot } = pagesAndFoot(printed, setup);
  const content = await stampFeet(await render(pages, setup.paper), await render(foot, setup.paper));
  const name = fileNameOf(`${printed.title} ${setup.today} ${printed.profile.name}`, 'pdf');
  await shareFile({ name, mimeType: 'application/pdf', content });
}
