import createTestServices from '../../fakes/createTestServices';
import { TEST_LOGIN } from '../../testing/testPhone';
import runSimulation from '../runSimulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 20);
const SEEDS = Array.from({ length: RUN_COUNT }, (_, index) => index + 1);

function simulate(seed, deviceCount, wrapAdapter = (adapter) => adapter) {
  const { server, apiBaseUrl, httpAdapter } = createTestServices();
  server.pullPageSize = 4;
  const connection = { apiBaseUrl, sendRequest: wrapAdapter(httpAdapter), login: TEST_LOGIN };
  return runSimulation({ seed, deviceCount, stepCount: 600, ...connection });
}

describe.each([2, 3])('%i devices', (deviceCount) => {
  test.each(SEEDS)('agree and lose no saved text with seed %i', async (seed) => {
    expect((await simulate(seed, deviceCount)).violations).toEqual([]);
  });
});

test('the simulation detects a server that drops the losing text of a conflict', async () => {
  const dropConflictTexts = (adapter) => async (config) => {
    const response = await adapter(config);
    const data = response.data.replace(/"conflictTexts":\[[^\]]*\]/g, '"conflictTexts":[]');
    return { ...response, data };
  };
  const violations = [];
  for (const seed of [1, 2, 3]) {
    violations.push(...(await simulate(seed, 2, dropConflictTexts)).violations);
  }
  expect(violations).toContainEqual(expect.stringContaining('Saved text was lost'));
});
