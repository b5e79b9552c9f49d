import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { root, run } from './run';

interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

// Kept in files, so that CI can add its own steps to those of `npm test`.
const tallies = join(root, 'test-results/steps');
const report = join(root, 'test-results/report.json');

export function forgetSteps(): void {
  rmSync(tallies, { recursive: true, force: true });
}

/** A step that fails does not stop the next. One that counts no tests of its own counts as one. */
export async function step(name: string, work: () => Promise<unknown>, count?: () => Tally): Promise<void> {
  console.log(`\n== ${name}`);
  mkdirSync(tallies, { recursive: true });
  let tally: Tally = { passed: 0, failed: 0, skipped: 0 };
  try {
    await work().finally(() => (tally = count?.() ?? tally));
    tally.passed ||= 1;
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    tally.failed ||= 1;
  }
  writeFileSync(join(tallies, name), JSON.stringify(tally));
}

interface Report {
  numPassedTests: number;
  numFailedTests: number;
  numPendingTests: number;
  stats: { expected: number; unexpected: number; skipped: number };
}

const runners = {
  vitest: `vitest run --reporter=default --reporter=json --outputFile="${report}"`,
  jest: `jest --json --outputFile="${report}"`,
  playwright: 'playwright test --reporter=list,json',
};

export interface Suite {
  runner: keyof typeof runners;
  cwd: string;
  args?: string;
  env?: NodeJS.ProcessEnv;
}

export function suite(name: string, { runner, cwd, args = '', env }: Suite): Promise<void> {
  rmSync(report, { force: true });
  return step(
    name,
    () => run(`${runners[runner]} ${args}`, { cwd, env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report, ...env } }),
    () => {
      const { stats, ...counts } = JSON.parse(readFileSync(report, 'utf8')) as Report;
      return runner === 'playwright'
        ? { passed: stats.expected, failed: stats.unexpected, skipped: stats.skipped }
        : { passed: counts.numPassedTests, failed: counts.numFailedTests, skipped: counts.numPendingTests };
    },
  );
}

export function summarize(): void {
  const total: Tally = { passed: 0, failed: 0, skipped: 0 };
  console.log();
  for (const name of readdirSync(tallies)) {
    const tally = JSON.parse(readFileSync(join(tallies, name), 'utf8')) as Tally;
    if (tally.failed) console.log(`FAILED: ${name}`);
    for (const outcome of ['passed', 'failed', 'skipped'] as const) total[outcome] += tally[outcome];
  }
  console.log(`${total.passed} passed, ${total.failed} failed${total.skipped ? `, ${total.skipped} skipped` : ''}`);
  process.exitCode = total.failed ? 1 : 0;
}
