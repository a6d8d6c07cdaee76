import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/locales/i18n';

import type { Notifier } from './types';

const CHANNEL = 'milestones';

async function askSystem(): Promise<boolean> {
  // Android shows no prompt until the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('milestone.channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const notifier: Notifier = {
  async requestPermission() {
    // A Mac may reject in place of answering no.
    return (await askSystem().catch(() => false)) ? 'granted' : 'denied';
  },
  isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,
  async schedule(id, date, text) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title: t('milestone.heading'), body: text },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
