import { tmpdir } from 'node:os';
import { resolve } from 'node:path';

const checkout = resolve(import.meta.dirname, '../..');

/** What tests and the invented families put into a server, and the shapes of its secrets. */
const PLANTED = [
  /penicillin|peanut|\bhives|epilepsy|seizure|keppra|levetiracetam|clobazam|blood count/gi,
  /\bSam\b|2019-03-02|\d mL/g,
  /"(name|title|note|notes|body|substance|dose|dateOfBirth)\\*":|%PDF/g,
  /\w@example\.com|192\.0\.2\.\d+/gi,
  /correct horse|test password|new password/g,
  // A token, a password's hash, a generated secret or a file's hash, and a reset code.
  /eyJ[\w-]{10}|\$2b\$|\b[\da-f]{64}\b|(?<![\w-])\d{8}(?![\w-])/g,
];

const SECRET_SETTINGS = ['TOKEN_SECRET', 'S3_SECRET_KEY', 'ASSISTANT_KEY', 'DATABASE_URL', 'SMTP_URL'];

/** Every server that a test starts ends with this, so the search covers the whole run. */
export function requireCleanLog(printed: string, settings: Record<string, string>): void {
  // Stack frames name these folders, which could be called anything.
  const log = printed.replaceAll(checkout, '').replaceAll(tmpdir(), '');
  const secrets = SECRET_SETTINGS.flatMap((name) => settings[name] || []).filter((secret) => log.includes(secret));
  const found = new Set([...secrets, ...PLANTED.flatMap((pattern) => log.match(pattern) ?? [])]);
  if (found.size > 0) throw new Error(`A server's log holds health data or a secret: ${[...found].join(', ')}`);
}
