import { execFileSync, spawnSync } from 'node:child_process';
import { appendFileSync, mkdtempSync, rmdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

const MEGABYTES = 160;

/** A file system in memory, for the length of the test. There is none for a user who may not mount one. */
export function newSmallDisk() {
  const folder = mkdtempSync(join(tmpdir(), 'care-binder-disk-'));
  const isMounted = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${MEGABYTES}m`, 'tmpfs', folder]).status === 0;
  onTestFinished(() => {
    if (isMounted) execFileSync('umount', ['--lazy', folder]);
    rmdirSync(folder);
  });
  if (!isMounted) return undefined;

  const filler = join(folder, 'filler');
  return {
    folder,
    /** Takes the last byte, as another program might. */
    fill() {
      try {
        appendFileSync(filler, Buffer.alloc((MEGABYTES + 1) * 1024 * 1024));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOSPC') throw error;
      }
    },
    free: () => rmSync(filler),
  };
}
