import { registrationReset, type RosterEntry } from '@earlybell/domain/contract/roster';
import { formatName } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { FormField } from '@/components/ui/form-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useToast } from '@/components/ui/toast';
import { useResetRegistration } from '@/hooks/api/roster';
import { useActionForm } from '@/hooks/use-action-form';

type ResetDialogProps = { person: RosterEntry; onClose: () => void };

export function ResetDialog({ person, onClose }: ResetDialogProps): ReactElement {
  const reset = useResetRegistration();
  const toast = useToast();
  const form = useActionForm({
    schema: registrationReset,
    defaultValues: { email: person.rosterEmail ?? '' },
    action: async (body) => {
      await reset.mutateAsync({ params: { id: person.id }, body });
      toast.show(`${formatName(person)} can now register again.`);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      danger
      title="Reset this registration?"
      message={`${formatName(person)} is signed out and must register and set preferences again. Assignments and hours stay.`}
      submitLabel="Reset registration"
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="email"
        label="Email to register with"
        hint="Use an address that you know is theirs."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
