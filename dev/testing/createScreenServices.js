import createFakeBilling from '../fakes/createFakeBilling';
import createLockServices from '../fakes/createLockServices';
import createTestServices from '../fakes/createTestServices';
import { createFakeFileSharing, createFakeReminders } from '../fakes/deviceFeatures';

/** The store's fake services, plus Jest mocks of those that only screens use. */
export default function createScreenServices(overrides) {
  return createTestServices({
    getRegionCode: () => 'US',
    openUrl: jest.fn(async () => {}),
    sharing: { shareLink: jest.fn(async () => {}) },
    billing: createFakeBilling(),
    haptics: { playLightImpact: jest.fn() },
    appVersion: '1.0.0',
    openSettings: jest.fn(async () => {}),
    crashReports: { reportError: jest.fn() },
    fileSharing: createFakeFileSharing(),
    reminders: createFakeReminders(),
    screenPrivacy: { enable: jest.fn(async () => {}), disable: jest.fn(async () => {}) },
    ...createLockServices(),
    ...overrides,
  });
}
