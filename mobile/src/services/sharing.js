import { Share } from 'react-native';

import systemUi from './systemUi';

/** On Android, `Share.share` resolves before the sheet appears. */
const LAUNCH_TIMEOUT_MS = 1500;

export default {
  /** Opens the system share sheet with `url` alone, so that nothing describes the link. */
  shareLink: (url) =>
    systemUi.track(() => Share.share({ message: url }), { launchTimeoutMs: LAUNCH_TIMEOUT_MS }),
};
