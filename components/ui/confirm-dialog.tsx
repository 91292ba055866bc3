import type { ReactElement, ReactNode } from 'react';

import { Banner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type ConfirmDialogProps = {
  visible: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  visible,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Not now',
  danger,
  busy,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={() => {
        if (!busy) onCancel();
      }}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'dangerFilled' : 'primary'}
            busy={busy}
            disabled={!visible}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" disabled={busy} onPress={onCancel} />
        </>
      }
    >
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
