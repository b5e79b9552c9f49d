import { readFile } from 'node:fs/promises';

import { expect, type Locator } from '@playwright/test';

import { BinderPage } from './BinderPage';

/** Bytes by file name. */
export type Files = Record<string, Buffer>;

export class DocumentsPage extends BinderPage {
  override async open(profileId: string): Promise<void> {
    await this.page.goto(`/profiles/${profileId}/documents`);
  }

  chip(name: string): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** The browser is told no type, so only the content can give it. */
  async pick(button: Locator, files: Files): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await button.click();
    const picked = Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    }));
    await (await chooser).setFiles(picked);
  }

  /** From the list to the form, with the files read. */
  async choose(files: Files, source = 'Choose files'): Promise<void> {
    await this.tap('Add document');
    await this.pick(this.row(source), files);
    await expect(
      this.page
        .getByRole('textbox', { name: /^Title/ })
        .or(this.form.errors)
        .first(),
    ).toBeVisible();
    await expect(this.text('Getting it ready')).toBeHidden();
  }

  async add(files: Files, source?: string): Promise<void> {
    await this.choose(files, source);
    await this.form.save();
  }

  /** A page of the viewer, once it has been drawn. */
  sheet(number = 1): Locator {
    return this.page.getByRole('img', { name: `Page ${number}`, exact: true }).locator('canvas');
  }

  /** Which edge of a drawn page is red, for the pictures of support/files. */
  redEdge(number = 1): Promise<string | undefined> {
    return this.sheet(number).evaluate((canvas: HTMLCanvasElement) => {
      const edges = { left: [0.1, 0.5], right: [0.9, 0.5], top: [0.5, 0.1], bottom: [0.5, 0.9] } as const;
      const pen = canvas.getContext('2d')!;
      const isRed = (x: number, y: number): boolean => {
        const [red, , blue] = pen.getImageData(x * canvas.width, y * canvas.height, 1, 1).data;
        return red! > 200 && blue! < 60;
      };
      const along = (at: number, shift: number): number => (at === 0.5 ? at + shift : at);
      return Object.entries(edges).find(([, [x, y]]) =>
        [-0.25, 0.25].every((shift) => isRed(along(x, shift), along(y, shift))),
      )?.[0];
    });
  }

  async download(): Promise<{ name: string; bytes: Buffer }> {
    const saving = this.page.waitForEvent('download');
    await this.tap('Download');
    const saved = await saving;
    return { name: saved.suggestedFilename(), bytes: await readFile(await saved.path()) };
  }

  /** The names in the browser's file store. */
  storedNames(): Promise<string[]> {
    return this.page.evaluate(
      () =>
        new Promise<string[]>((resolve) => {
          const opening = indexedDB.open('care-binder-files');
          opening.onsuccess = () => {
            const keys = opening.result.transaction('files').objectStore('files').getAllKeys();
            keys.onsuccess = () => resolve(keys.result as string[]);
          };
        }),
    );
  }

  /** Slows uploads to a crawl, until the function that it resolves to is called. */
  async slowUploads(): Promise<() => Promise<unknown>> {
    const session = await this.page.context().newCDPSession(this.page);
    const limit = (uploadThroughput: number): Promise<unknown> =>
      session.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput,
      });
    await session.send('Network.enable');
    await limit(100_000);
    return () => limit(-1);
  }
}
