// npm run simulate -w backend -- [--from SEED] [--seeds COUNT]
import { parseArgs } from 'node:util';

import { addCounts, openSimulator } from './simulator';

const PROGRESS_EVERY = 250;

const { values } = parseArgs({
  options: { from: { type: 'string', default: '1' }, seeds: { type: 'string', default: '1000' } },
});
const [from, seeds] = [Number(values.from), Number(values.seeds)];
if (!Number.isInteger(from) || !Number.isInteger(seeds)) throw new Error('--from and --seeds take whole numbers.');

const simulator = await openSimulator();
const totals = { seeds: 0, failed: 0 };
while (totals.seeds < seeds) {
  try {
    addCounts(totals, await simulator.play(from + totals.seeds));
  } catch (error) {
    console.error((error as Error).message);
    totals.failed += 1;
    process.exitCode = 1;
  }
  totals.seeds += 1;
  if (totals.seeds % PROGRESS_EVERY === 0 || totals.seeds === seeds) console.log(JSON.stringify(totals));
}
await simulator.close();
