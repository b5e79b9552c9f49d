import { pagesWithFeet, type PageSetup, type PrintDocument } from '@care-binder/core/print';

import { onBinderChange } from '@/db';

let frame: HTMLIFrameElement | undefined;

// The frame stays until the next print, since phone browsers go on reading it after `print` returns.
onBinderChange((_kinds, source) => source === 'wipe' && frame?.remove());

/** Opens the browser's print dialog, which saves a PDF or prints. */
export async function sharePdf(printed: PrintDocument, setup: PageSetup): Promise<void> {
  const next = document.createElement('iframe');
  frame?.remove();
  frame = next;
  next.style.display = 'none';
  next.srcdoc = pagesWithFeet(printed, setup);
  await new Promise((resolve) => {
    next.onload = resolve;
    document.body.append(next);
  });
  next.contentWindow?.print();
}
