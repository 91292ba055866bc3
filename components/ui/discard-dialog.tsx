import type { ReactElement } from 'react';

import { ConfirmDialog } from './confirm-dialog';

type DiscardDialogProps = { message?: string; onDiscard: () => void; onKeep: () => void };

export function DiscardDialog({
  message = 'They have not been saved.',
  onDiscard,
  onKeep,
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      visible
      danger
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
