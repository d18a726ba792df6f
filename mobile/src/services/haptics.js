import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export default {
  /** Never rejects: a phone without a vibration motor plays nothing. */
  playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
