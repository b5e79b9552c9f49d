import cron from 'node-cron';

import type { Services } from '../services';
import { expireDeletedFiles, removeLooseFiles } from '../services/files';
import { removeExpiredRows, removeLeftovers, removeMailOfDeletedAccounts } from './tidy';

/** Each is safe to run on several instances at once. */
const JOBS: Record<string, (services: Services) => Promise<void>> = {
  'expire the files of deleted documents': expireDeletedFiles,
  'remove unowned files': (services) => removeLooseFiles(services),
  'remove expired rows': removeExpiredRows,
  'remove old mail and broken uploads': removeLeftovers,
  'remove the mail of deleted accounts': removeMailOfDeletedAccounts,
  'maintain the database': ({ db }) => db.maintain(),
};

/** One that fails is logged, and the rest still run. */
export async function runJobs(services: Services): Promise<void> {
  for (const [name, job] of Object.entries(JOBS)) await services.background.run(name, () => job(services));
}

/** Often, because a family's server may be on for only minutes at a time. Returns the way to stop them. */
export function scheduleJobs(services: Services): () => Promise<void> {
  let running: Promise<void> | undefined;
  const task = cron.schedule('*/10 * * * *', () => (running = runJobs(services)), {
    noOverlap: true,
    suppressMissedWarning: true,
  });
  return async () => {
    await task.destroy();
    await running;
  };
}
