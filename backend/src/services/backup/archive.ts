// A backup is a ZIP: tables/NAME/N.json with each table's rows, files/KEY, the secret, and a manifest of their hashes.
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import yauzl from 'yauzl';
import * as z from 'zod';

import { TABLES } from '../../db/database';
import { OperatorError } from '../../errors';
import { sha256Of } from '../../utils/hash';

export const MANIFEST = 'manifest.json';
export const SECRET = 'secret';

const SHORT_LIVED: string[] = ['reset_codes', 'attempts', 'loose_files'];
export const KEPT_TABLES = TABLES.filter((table) => !SHORT_LIVED.includes(table));

export const tableFolder = (table: string): string => `tables/${table}/`;
export const fileEntry = (storageKey: string): string => `files/${storageKey}`;

const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  migrations: z.array(z.string()),
  counts: z.object({ accounts: z.number(), records: z.number(), files: z.number(), missingFiles: z.number() }),
  /** By entry name. */
  hashes: z.record(z.string(), z.string()),
});

export type Manifest = z.output<typeof manifestSchema>;

export interface Archive extends Manifest {
  read(name: string): Promise<Buffer>;
}

/** The part of yauzl 3.4 that its published types lack. */
interface Zip {
  eachEntry(): AsyncIterable<yauzl.Entry>;
  openReadStreamPromise(entry: yauzl.Entry): Promise<Readable>;
  close(): void;
}
const { openPromise } = yauzl as unknown as { openPromise(path: string, options: yauzl.Options): Promise<Zip> };

async function verify(zip: Zip): Promise<Archive> {
  const entries = new Map<string, yauzl.Entry>();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);

  async function read(name: string): Promise<Buffer> {
    const entry = entries.get(name);
    if (!entry) throw new Error(`it has no ${name}`);
    return buffer(await zip.openReadStreamPromise(entry));
  }

  const manifest = manifestSchema.safeParse(JSON.parse((await read(MANIFEST)).toString())).data;
  if (!manifest) throw new Error('this release cannot read its manifest');
  for (const [name, hash] of Object.entries(manifest.hashes)) {
    if (sha256Of(await read(name)) !== hash) throw new Error(`${name} has changed`);
  }
  return { ...manifest, read };
}

/** Reads the whole archive and checks every hash before `use` sees any of it. */
export async function withArchive<Result>(path: string, use: (archive: Archive) => Promise<Result>): Promise<Result> {
  const refuse = (error: Error): never => {
    throw new OperatorError(`${path} is not a whole Care Binder backup: ${error.message}`);
  };
  const zip = await openPromise(path, { autoClose: false }).catch(refuse);
  try {
    return await use(await verify(zip).catch(refuse));
  } finally {
    zip.close();
  }
}
