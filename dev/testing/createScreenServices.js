import createFakeBilling from '../fakes/createFakeBilling';
import createTestServices from '../fakes/createTestServices';

/** The store's fake services, plus Jest mocks of those that only screens use. */
export default function createScreenServices(overrides) {
  return createTestServices({
    getRegionCode: () => 'US',
    openUrl: jest.fn(async () => {}),
    sharing: { shareLink: jest.fn(async () => {}) },
    billing: createFakeBilling(),
    haptics: { playLightImpact: jest.fn() },
    ...overrides,
  });
}
