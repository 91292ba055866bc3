import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';

/** Asks before Back throws away what has not been saved. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmDialog
      visible={leaving !== null}
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
