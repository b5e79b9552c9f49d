import { once } from 'node:events';
import { Readable } from 'node:stream';

import { ZipArchive } from 'archiver';

export type AddEntry = (name: string, content: Buffer | Readable) => Promise<void>;

/** A ZIP that is filled only as fast as it is read. If `fill` fails the stream does, so a part never passes for the whole. */
export function zipStream(fill: (add: AddEntry) => Promise<void>): Readable {
  const zip = new ZipArchive({ zlib: { level: 3 } });
  const closed = new AbortController();
  zip.once('close', () => closed.abort());

  const add: AddEntry = async (name, content) => {
    const source = Buffer.isBuffer(content) ? Readable.from([content], { objectMode: false }) : content;
    source.once('error', (error) => zip.destroy(error));
    try {
      const written = once(zip, 'entry', { signal: closed.signal });
      // Documents are compressed already.
      zip.append(source, { name, mode: 0o600, store: !name.endsWith('.json') });
      await written;
    } finally {
      source.destroy();
    }
  };

  fill(add)
    .then(() => zip.finalize())
    .catch((error: Error) => zip.destroy(error));
  return zip;
}
