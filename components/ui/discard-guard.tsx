import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { DiscardDialog } from './discard-dialog';

/** Asks before Back throws away what has not been saved. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const pathname = usePathname();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  function stay(): void {
    setLeaving(null);
    // A browser's Back has changed the address before the app can ask.
    if (Platform.OS === 'web' && location.pathname !== pathname) history.forward();
  }

  return leaving && <DiscardDialog onDiscard={() => navigation.dispatch(leaving)} onKeep={stay} />;
}
