import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';

/** A folder that was never needed counts as empty. */
export async function namesIn(folder: string): Promise<string[]> {
  return existsSync(folder) ? readdir(folder) : [];
}
