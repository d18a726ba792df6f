import { createHash } from 'node:crypto';

import systemUi from '../../mobile/src/services/systemUi';
import { createFakeBiometrics } from './deviceFeatures';

/** The services that the app lock needs, on Node. */
export default function createLockServices() {
  return {
    biometrics: createFakeBiometrics(),
    computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    systemUi,
  };
}
