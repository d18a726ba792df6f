import { findFreePort, PROCESS_TIMEOUT_MS, startApi } from '../../faults/processes';
import simulateOnApi from '../simulateOnApi';

let api;

beforeAll(async () => {
  api = await startApi('dev.serve_simulation', await findFreePort());
}, PROCESS_TIMEOUT_MS);
afterAll(() => api?.stop());

test.each([1, 2, 3])('three devices on the real API lose nothing with seed %i', async (seed) => {
  expect(await simulateOnApi(api.baseUrl, seed, 600)).toEqual([]);
  expect(api.getLog()).not.toContain('Request failed');
});
