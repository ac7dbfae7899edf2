import { openSettings } from 'expo-linking';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n/i18n';
import type { DeviceToken } from '../push/relay';
import type { Notifications } from '../services';

/** The relay names this channel in its pushes. */
const CHANNEL_ID = 'pull-requests';
/** Without a connection to Apple, iOS neither gives a token nor fails. */
const TOKEN_TIMEOUT_MS = 20_000;

const deviceOf = ({ data }: Expo.DevicePushToken): DeviceToken => ({
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  token: `${data}`,
});

export function createDeviceNotifications(): Notifications {
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    isPermitted: async () => (await Expo.getPermissionsAsync()).granted,
    async requestPermission() {
      // Android shows its prompt only once the app has a channel.
      if (Platform.OS === 'android') {
        const channel = { name: i18n.t('push.channel'), importance: Expo.AndroidImportance.HIGH };
        await Expo.setNotificationChannelAsync(CHANNEL_ID, channel);
      }
      return (await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
    },
    openSystemSettings: openSettings,
    // Asking for Expo's own push token instead would start uploads to Expo.
    getDeviceToken: () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(reject, TOKEN_TIMEOUT_MS, new Error('The system gave no push token.'));
        Expo.getDevicePushTokenAsync()
          .then((token) => resolve(deviceOf(token)), reject)
          .finally(() => clearTimeout(timer));
      }),
    onDeviceToken(listener) {
      const subscription = Expo.addPushTokenListener((token) => listener(deviceOf(token)));
      return () => subscription.remove();
    },
    onTap(listener) {
      let lastTap: string | undefined;
      function report({ notification: { date, request } }: Expo.NotificationResponse) {
        Expo.clearLastNotificationResponse();
        // The tap that launched the app can also arrive as an event.
        const tap = `${request.identifier} ${date}`;
        if (tap !== lastTap) listener(request.content.data);
        lastTap = tap;
      }
      const subscription = Expo.addNotificationResponseReceivedListener(report);
      const launch = Expo.getLastNotificationResponse();
      if (launch) report(launch);
      return () => subscription.remove();
    },
  };
}
