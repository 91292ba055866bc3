import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardDialog } from './discard-dialog';

/** Asks before Back throws away what has not been saved. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(leaving)}
        onKeep={() => setLeaving(null)}
      />
    )
  );
}
