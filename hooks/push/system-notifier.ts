import { openSettings } from 'expo-linking';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, Permission } from './notifier';

type Library = typeof ExpoNotifications;

const CHANNEL_ID = 'jobs';

// Android reports a permission that it has yet to ask for as denied.
function permissionOf(answer: ExpoNotifications.NotificationPermissionsStatus): Permission {
  if (answer.status === 'granted') return 'granted';
  return answer.canAskAgain && !answer.granted ? 'undetermined' : 'denied';
}

function phoneNotifier(library: Library): Notifier {
  // Without this, a notification that arrives while the app is open is not shown.
  library.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await library.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Jobs and assignments',
      importance: library.AndroidImportance.HIGH,
    });
  }

  return {
    openSettings,
    readPermission: async () => permissionOf(await library.getPermissionsAsync()),
    askPermission: async () => {
      // Android shows its prompt only once the app has a channel.
      await ensureChannel();
      const { status } = await library.requestPermissionsAsync();
      return status === 'granted' ? 'granted' : 'denied';
    },
    deviceToken: () =>
      ensureChannel()
        .then(library.getDevicePushTokenAsync)
        .then(
          ({ data }) => String(data),
          () => null,
        ),
    show: async ({ title, body, path }) => {
      await library.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { path } },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    onTap: (open) => {
      const report = (tap: ExpoNotifications.NotificationResponse | null): void => {
        const path = tap?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        library.clearLastNotificationResponse();
        open(path);
      };
      report(library.getLastNotificationResponse());
      const taps = library.addNotificationResponseReceivedListener(report);
      return () => taps.remove();
    },
  };
}

function loadNotifier(): Notifier | null {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import cannot be caught
    return phoneNotifier(require('expo-notifications'));
  } catch {
    return null;
  }
}

/** Null in Expo Go on Android, where loading the library throws. */
export const systemNotifier = loadNotifier();
