import { Share } from 'react-native';

export default {
  /** Opens the system share sheet with `url` alone, so that nothing describes the link. */
  shareLink: (url) => Share.share({ message: url }),
};
