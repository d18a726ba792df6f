/** The phone's own check: face or fingerprint, falling back to its passcode. */
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import systemUi from './systemUi';

export default {
  /** False on a phone without a passcode. */
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Resolves to whether the check passed. */
  async authenticate(promptMessage) {
    const { success } = await systemUi.track(() => authenticateAsync({ promptMessage }));
    return success;
  },
};
