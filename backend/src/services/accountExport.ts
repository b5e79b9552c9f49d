import { Readable } from 'node:stream';

import type { SyncRecord } from '@care-binder/core/api';
import { EXTENSIONS, fileNameOf, type DocumentType } from '@care-binder/core/files';

import type { Services } from '.';
import { zipStream } from '../utils/zip';

// With `$2 IS NULL OR id > $2` the index would not apply, and each page would read all the pages before it.
const PAGE = `SELECT id, body FROM records
  WHERE user_id = $1 AND id >= coalesce($2::uuid, '00000000-0000-0000-0000-000000000000') AND id IS DISTINCT FROM $2
  ORDER BY id LIMIT 500`;

/** In the order of ids, so that a record edited meanwhile still comes exactly once. */
async function* liveRecords({ db }: Services, userId: string): AsyncGenerator<SyncRecord[]> {
  for (let after: string | undefined; ;) {
    const rows = await db.query<{ id: string; body: string }>(PAGE, [userId, after ?? null]);
    if (rows.length === 0) return;
    after = rows.at(-1)!.id;
    yield rows.map(({ body }) => JSON.parse(body) as SyncRecord).filter(({ deleted }) => !deleted);
  }
}

/** A ZIP of an account's records as JSON, and of its documents under their titles. */
export function exportAccount(services: Services, userId: string): Readable {
  const { db, files, now } = services;
  return zipStream(async (add) => {
    const { email } = await db.prisma.user.findUniqueOrThrow({ where: { id: userId } });
    const stored = new Map(
      (await db.prisma.file.findMany({ where: { userId } })).map((file) => [file.documentId, file]),
    );
    const storageKeys = new Map<string, string>();

    function describe({ id, kind, profileId, updatedAt, data }: SyncRecord): string {
      const file = stored.get(id);
      // Titles repeat, so each file has a folder named after its record.
      const path =
        file && `documents/${id}/${fileNameOf(String(data.title), EXTENSIONS[file.mimeType as DocumentType])}`;
      if (path) storageKeys.set(path, file.storageKey);
      return JSON.stringify({ id, kind, profileId, updatedAt, data, file: path });
    }

    async function* json(): AsyncGenerator<string> {
      yield `{"email":${JSON.stringify(email)},"exportedAt":"${now().toISOString()}","records":[`;
      let separator = '\n';
      for await (const records of liveRecords(services, userId)) {
        if (records.length === 0) continue;
        yield separator + records.map(describe).join(',\n');
        separator = ',\n';
      }
      yield '\n]}\n';
    }

    await add('records.json', Readable.from(json(), { objectMode: false }));
    for (const [path, key] of storageKeys) {
      const content = await files.open(key);
      await (content
        ? add(path, content)
        : add(`${path}.missing.txt`, Buffer.from('The server no longer has this file.\n')));
    }
  });
}
