import { resolve } from 'node:path';

import { Command } from 'commander';

import { parseConfig } from '../config';
import { holdData } from '../control/hold';
import { runTask } from '../control/runTask';
import { OperatorError } from '../errors';
import { withArchive, type Manifest } from '../services/backup/archive';
import { restore } from '../services/backup/restore';
import { configOfExistingData } from './existingData';

function describe({ accounts, records, files }: Manifest['counts']): string {
  return `Accounts: ${accounts}. Records: ${records}. Files: ${files}.`;
}

export const backupCommand = new Command('backup')
  .description('Write the database and the files to one archive, also while the server runs')
  .argument('<file>', 'a ZIP file that does not exist yet')
  .action(async (file: string) => {
    const path = resolve(file);
    const counts = await runTask(configOfExistingData(), 'backUp', { path });
    console.log(`Wrote and verified ${path}. ${describe(counts)}`);
    // A scheduled job with the wrong database would otherwise look healthy.
    if (counts.accounts === 0)
      throw new OperatorError('The backup is empty. Set DATA_DIR and DATABASE_URL as the server has them.');
    if (counts.missingFiles > 0)
      throw new OperatorError(`Files left out because they are missing or damaged in storage: ${counts.missingFiles}.`);
  });

export const restoreCommand = new Command('restore')
  .description('Fill a stopped server from a backup')
  .argument('<file>')
  .option('--replace', 'replace every account that the server has now')
  .action(async (file: string, { replace = false }: { replace?: boolean }) => {
    const config = parseConfig(process.env);
    await withArchive(resolve(file), async (archive) => {
      const held = await holdData(config);
      if (!held) throw new OperatorError(`A server is using ${config.DATA_DIR}. Stop it, then restore.`);
      await restore(held.services, archive, replace).finally(held.release);
      console.log(`Restored the backup of ${archive.createdAt}. ${describe(archive.counts)}`);
      const { missingFiles } = archive.counts;
      if (missingFiles > 0) console.log(`Files that it lacks, and that devices will be asked for: ${missingFiles}.`);
    });
  });
