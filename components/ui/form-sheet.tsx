import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from './button';
import { DiscardDialog } from './discard-dialog';
import { FailureBanner } from './failure-banner';
import { Sheet } from './sheet';
import { Text } from './text';

type FormSheetProps = {
  form: {
    submit: () => void;
    busy: boolean;
    failure: Error | null;
    formState: { isDirty: boolean };
  };
  title: string;
  message?: string;
  submitLabel: string;
  danger?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** Open for as long as it is mounted, so its form starts afresh. It asks before it drops an edit. */
export function FormSheet({
  form,
  title,
  message,
  submitLabel,
  danger,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const { isDirty } = form.formState;

  function leave(): void {
    if (form.busy) return;
    if (isDirty) setAsking(true);
    else onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={leave}
      footer={
        <>
          <FailureBanner error={form.failure} onRetry={form.submit} />
          <Button
            label={submitLabel}
            variant={danger ? 'dangerFilled' : 'primary'}
            busy={form.busy}
            onPress={form.submit}
          />
          {danger && (
            <Button label="Not now" variant="secondary" disabled={form.busy} onPress={leave} />
          )}
        </>
      }
    >
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Sheet>
  );
}
