import createTestServices from '../../fakes/createTestServices';
import { TEST_LOGIN } from '../../testing/testPhone';
import runSimulation from '../runSimulation';

const RUN_COUNT = 4;
const SEEDS = Array.from({ length: RUN_COUNT }, (_, index) => index + 1);

function simulateDevices(seed, deviceCount, wrapAdapter = (adapter) => adapter) {
  const { server, apiBaseUrl, httpAdapter } = createTestServices();
  server.pullPageSize = 4;
  const connection = { apiBaseUrl, sendRequest: wrapAdapter(httpAdapter), login: TEST_LOGIN };
  return runSimulation({ seed, deviceCount, stepCount: 600, ...connection });
}

describe.each([2, 3])('%i devices', (deviceCount) => {
  test.each(SEEDS)('agree and lose no saved text with seed %i', async (seed) => {
    expect((await simulateDevices(seed, deviceCount)).violations).toEqual([]);
  });
});

const replaceInResponses = (pattern, replacement) => (adapter) => async (config) => {
  const response = await adapter(config);
  return { ...response, data: response.data.replace(pattern, replacement) };
};

/** Acknowledges the rows of a push for which `isIgnored(row)` holds, without storing them. */
const ignorePushedRows = (isIgnored) => (adapter) => (config) => {
  if (config.url !== '/sync/push') return adapter(config);
  const { relationships, entries } = JSON.parse(config.data);
  const filterRows = (rows) => rows.filter((row) => !isIgnored(row));
  const body = { relationships: filterRows(relationships), entries: filterRows(entries) };
  return adapter({ ...config, data: JSON.stringify(body) });
};

test.each([
  [
    'drops the losing text of a conflict',
    replaceInResponses(/"conflictTexts":\[[^\]]*\]/g, '"conflictTexts":[]'),
    'Saved text was lost',
  ],
  [
    'replaces corrected labels',
    replaceInResponses(/"kind":"(said|withheld)"/g, '"kind":"did"'),
    'A corrected label changed',
  ],
  [
    'reports a deleted diary as live',
    replaceInResponses(/("archived":false,"deleted":)true/g, '$1false'),
    'returned',
  ],
  ['ignores deletions', ignorePushedRows((row) => row.deleted), 'Devices disagree'],
])('the simulation detects a server that %s', async (_name, wrapAdapter, expectedMessage) => {
  let report = '';
  for (const seed of SEEDS) {
    report = (await simulateDevices(seed, 2, wrapAdapter)).violations.join();
    if (report.includes(expectedMessage)) break;
  }
  expect(report).toContain(expectedMessage);
});
