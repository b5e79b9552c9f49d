import { randomUUID } from 'node:crypto';

import { AwsClient } from 'aws4fetch';

const { TEST_S3_URL, TEST_S3_ACCESS_KEY = '', TEST_S3_SECRET_KEY = '' } = process.env;

/** Set it and the two keys to keep the tests' files in a bucket. Nothing there is cleared away. */
export const BUCKET_URL = TEST_S3_URL;

/** The settings for an empty part of the test bucket, if there is one. */
export function newBucket(): Record<string, string> {
  if (!BUCKET_URL) return {};
  return {
    S3_URL: `${BUCKET_URL}/${randomUUID()}`,
    S3_ACCESS_KEY: TEST_S3_ACCESS_KEY,
    S3_SECRET_KEY: TEST_S3_SECRET_KEY,
  };
}

export async function keysAt(s3Url: string): Promise<string[]> {
  const client = new AwsClient({ service: 's3', accessKeyId: TEST_S3_ACCESS_KEY, secretAccessKey: TEST_S3_SECRET_KEY });
  const listing = await client.fetch(`${BUCKET_URL}?list-type=2&prefix=${s3Url.split('/').at(-1)}/`);
  if (!listing.ok) throw new Error(`The bucket gave status ${listing.status}`);
  return [...(await listing.text()).matchAll(/<Key>[\w-]+\/([\w-]+)</g)].map(([, key]) => key!);
}
