// What .ci/run adds to `npm test`. It needs PostgreSQL's programs and SeaweedFS's `weed` on the path.
import { checkNativeDependencies, checkPermissions, exportPhoneBundles } from './lib/phones';
import { startPostgres, startSeaweed, type Service } from './lib/services';
import { step, suite, summarize } from './lib/steps';

const services: Service[] = [];
try {
  await step('PostgreSQL', async () => services.push(await startPostgres()));
  await step('SeaweedFS', async () => services.push(await startSeaweed()));
  const env = Object.assign({}, ...services.map((service) => service.env)) as NodeJS.ProcessEnv;
  await suite('Two servers on PostgreSQL and S3', { runner: 'vitest', cwd: 'backend', env });
} finally {
  await Promise.all(services.map((service) => service.stop()));
}

await step('Phone bundles', exportPhoneBundles);
await step('Native dependencies', checkNativeDependencies);
await step('Permissions', checkPermissions);
await suite('Package', { runner: 'playwright', cwd: 'e2e', args: '--config package --grep tarball' });
summarize();
