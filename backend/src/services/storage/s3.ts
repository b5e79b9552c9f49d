import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';

import { AwsClient } from 'aws4fetch';

import type { Config } from '../../config';
import { codesOf, OperatorError } from '../../errors';
import type { FileStore } from './fileStore';

/** The storage's own name for what went wrong, such as NoSuchKey. */
async function problemIn(response: Response): Promise<string> {
  return /<Code>(\w+)</.exec(await response.text())?.[1] ?? `status ${response.status}`;
}

function failure(problem: string): Error {
  return Object.assign(new Error(problem), { code: problem });
}

export async function openS3Store({ S3_URL, S3_REGION, S3_ACCESS_KEY, S3_SECRET_KEY }: Config): Promise<FileStore> {
  const client = new AwsClient({
    service: 's3',
    region: S3_REGION,
    accessKeyId: S3_ACCESS_KEY!,
    secretAccessKey: S3_SECRET_KEY!,
    retries: 2,
  });
  const addressOf = (key: string): string => `${S3_URL!.replace(/\/$/, '')}/${key}`;

  async function change(key: string, request: RequestInit): Promise<void> {
    const response = await client.fetch(addressOf(key), request);
    const problem = await problemIn(response);
    if (!response.ok && problem !== 'NoSuchKey') throw failure(problem);
  }

  const store: FileStore = {
    // The hash is signed, so that the storage can refuse bytes that were damaged on the way.
    put: async (key, { path, sha256 }) =>
      change(key, { method: 'PUT', body: await openAsBlob(path), headers: { 'x-amz-content-sha256': sha256 } }),
    async open(key) {
      const response = await client.fetch(addressOf(key));
      if (response.ok) return Readable.fromWeb(response.body as ReadableStream);
      const problem = await problemIn(response);
      if (problem === 'NoSuchKey') return undefined;
      throw failure(problem);
    },
    remove: (key) => change(key, { method: 'DELETE' }),
  };

  // A wrong setting should stop the start, and not the first upload.
  const answer = await client
    .fetch(addressOf(randomUUID()))
    .then(problemIn, (error: Error) => codesOf(error)[0] ?? error.message);
  if (answer !== 'NoSuchKey') throw new OperatorError(`The bucket at S3_URL cannot be used: ${answer}`);
  return store;
}
