// `npm test`: every check that needs only Node and a browser.
import { ensureChromium } from './lib/ensureChromium';
import { run } from './lib/run';
import { forgetSteps, step, suite, summarize } from './lib/steps';

forgetSteps();
// The build comes first because it also generates the database client, which the type check reads.
await step('Build', () => run('npm run build --silent'));
await step('Format', () => run('prettier --check --cache --log-level warn .'));
// Each uses one core, and prints only its faults.
await Promise.all([
  step('Lint', () => run('npm run lint --silent')),
  step('Types', () => run('npm run typecheck --silent')),
]);
await suite('Core', { runner: 'vitest', cwd: 'packages/core' });
await suite('Server', { runner: 'vitest', cwd: 'backend' });
await suite('Screens on iOS and Android', { runner: 'jest', cwd: 'mobile' });
await step('Chromium', ensureChromium);
await suite('Browser', { runner: 'playwright', cwd: 'e2e' });
summarize();
