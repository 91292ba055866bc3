import { resetRequestBody } from '@earlybell/domain/contract/accounts';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { requestPasswordReset } from '@/hooks/api/accounts';
import { useActionForm } from '@/hooks/use-action-form';
import { FormFailure } from './form-failure';
import { inputs } from './inputs';

interface ResetRequestFormProps {
  email: string;
  onSent: (email: string) => void;
}

export function ResetRequestForm({ email, onSent }: ResetRequestFormProps): ReactElement {
  const form = useActionForm({
    schema: resetRequestBody,
    defaultValues: { email },
    action: (body) => requestPasswordReset(body.email).then(() => onSent(body.email)),
  });
  return (
    <>
      <FormField
        {...inputs.email}
        control={form.control}
        name="email"
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
      <Button label="Send code" busy={form.busy} onPress={form.submit} />
    </>
  );
}
