import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

function play(feedback: () => Promise<void>): void {
  if (Platform.OS === 'web') return;
  // A device with no haptic engine rejects, and nothing is lost by that.
  feedback().catch(() => undefined);
}

export function hapticTick(): void {
  play(selectionAsync);
}

export function hapticSuccess(): void {
  play(() => notificationAsync(NotificationFeedbackType.Success));
}
