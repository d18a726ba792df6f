import { sendHttpRequest } from '../faults/processes';
import runSimulation from './runSimulation';

/** Runs three devices on a new account of the real API, and resolves to the violations. */
export default async function simulateOnApi(apiBaseUrl, seed, stepCount) {
  const { violations } = await runSimulation({
    seed,
    deviceCount: 3,
    stepCount,
    apiBaseUrl,
    sendRequest: sendHttpRequest,
    login: { email: `seed${seed}@example.com`, password: 'correct horse battery' },
  });
  return violations;
}
