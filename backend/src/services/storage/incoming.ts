import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { SNIFF_BYTES } from '@care-binder/core/files';
import { LIMITS } from '@care-binder/core/records';

import type { Config } from '../../config';
import { Refusal } from '../../errors';
import { requireRoom } from '../../utils/durable';
import type { LocalFile } from './fileStore';

const WRITE_BYTES = 512 * 1024;

export interface IncomingFile extends LocalFile {
  firstBytes: Buffer;
}

export const incomingFolderOf = ({ DATA_DIR }: Config): string => join(DATA_DIR, 'incoming');

/** Tells a sender that broke off from a disk that failed. */
async function* fromSender(source: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  try {
    yield* source;
  } catch {
    throw new Refusal('invalid', { file: 'The upload broke off before its end.' });
  }
}

/** Streams bytes to a temporary file, measuring them on the way. The file is gone afterwards, whatever happens. */
export async function withIncomingFile<Result>(
  config: Config,
  source: AsyncIterable<Uint8Array>,
  use: (file: IncomingFile) => Promise<Result>,
): Promise<Result> {
  const folder = incomingFolderOf(config);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  requireRoom(folder);

  const path = join(folder, randomUUID());
  const hash = createHash('sha256');
  let sizeBytes = 0;
  let firstBytes = Buffer.alloc(0);

  async function* measured(): AsyncGenerator<Uint8Array> {
    for await (const chunk of fromSender(source)) {
      if (sizeBytes < SNIFF_BYTES) firstBytes = Buffer.concat([firstBytes, chunk.subarray(0, SNIFF_BYTES - sizeBytes)]);
      sizeBytes += chunk.length;
      if (sizeBytes > LIMITS.fileBytes) throw new Refusal('file_too_large');
      hash.update(chunk);
      yield chunk;
    }
  }

  const file = createWriteStream(path, { mode: 0o600, flush: true, highWaterMark: WRITE_BYTES });
  const closed = new Promise<void>((resolve) => file.once('close', resolve));
  try {
    await pipeline(measured, file);
    return await use({ path, sizeBytes, sha256: hash.digest('hex'), firstBytes });
  } finally {
    // A stream that fails at once may not have created its file yet.
    file.destroy();
    await closed;
    await rm(path, { force: true });
  }
}
