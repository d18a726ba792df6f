/** One daily notification, scheduled on the phone. No push token is ever requested. */
import * as Notifications from 'expo-notifications';

import { strings } from '../i18n';
import systemUi from './systemUi';

const REMINDER_ID = 'daily-reminder';

/** Android 13 shows its permission prompt only once a channel exists. iOS ignores the call. */
const createChannel = () =>
  Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: strings.settings.reminder.title,
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });

export default {
  /** Resolves to whether notifications are allowed. */
  async requestPermission() {
    await createChannel();
    const { granted } = await systemUi.track(() =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true } }),
    );
    return granted;
  },

  /** Replaces the scheduled reminder. `hour` and `minute` are local time. */
  async schedule({ hour, minute }) {
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { body: strings.settings.reminder.notification, sound: false },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour,
        minute,
      },
    });
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
