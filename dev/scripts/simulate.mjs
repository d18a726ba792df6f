/** `npm run simulate -- --runs 1000 --first-seed 1 --steps 600`: the simulation on the real API. */
import { register } from 'node:module';
import { parseArgs } from 'node:util';

import { requirePython, resolvePath } from './paths.mjs';

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '100' },
    steps: { type: 'string', default: '600' },
    'first-seed': { type: 'string', default: '1' },
  },
});
if (!Object.values(values).every((value) => /^[1-9]\d*$/.test(value))) {
  console.error('--runs, --steps and --first-seed must be positive integers.');
  process.exit(1);
}
requirePython();
process.chdir(resolvePath(''));

register('./appModuleHooks.mjs', import.meta.url);
const { findFreePort, startApi } = await import('../faults/processes.js');
const { default: simulateOnApi } = await import('../simulation/simulateOnApi.js');

const api = await startApi('dev.serve_simulation', await findFreePort());
let isInterrupted = false;
process.on('SIGINT', () => (isInterrupted = true));
const failedSeeds = [];
let runCount = 0;
for (; runCount < Number(values.runs) && !isInterrupted; runCount += 1) {
  const seed = Number(values['first-seed']) + runCount;
  const violations = await simulateOnApi(api.baseUrl, seed, Number(values.steps)).catch((error) => [
    error.stack,
  ]);
  console.log(`Seed ${seed}: ${violations.join('\n') || 'passed'}`);
  if (violations.length > 0) failedSeeds.push(seed);
}
await api.stop();

const hasServerError = api.getLog().includes('Request failed');
if (hasServerError) console.error(api.getLog());
console.log(`${runCount} runs. Failed seeds: ${failedSeeds.join(', ') || 'none'}.`);
process.exit(failedSeeds.length > 0 || hasServerError ? 1 : 0);
