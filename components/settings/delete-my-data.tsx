import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { DeletionTerms } from '@/components/deletion/deletion-terms';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { requestDeletion } from '@/hooks/api/accounts';

export function DeleteMyData(): ReactElement {
  const [asking, setAsking] = useState(false);
  const request = useMutation({ mutationFn: requestDeletion });

  function ask(): void {
    request.reset();
    setAsking(true);
  }

  return (
    <>
      <Button label="Delete my data" variant="danger" onPress={ask} />
      <ConfirmDialog
        visible={asking}
        title="Delete my data?"
        message="You will be signed out and your alerts will stop. Once dispatch completes the request, you cannot sign in, and your upcoming assignments go to others."
        confirmLabel="Request deletion"
        danger
        busy={request.isPending}
        error={request.error?.message}
        onConfirm={request.mutate}
        onCancel={() => setAsking(false)}
      >
        <DeletionTerms />
      </ConfirmDialog>
    </>
  );
}
