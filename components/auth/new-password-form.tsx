import { resetBody } from '@earlybell/domain/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { useToast } from '@/components/ui/toast';
import { requestPasswordReset, resetPassword, signIn } from '@/hooks/api/accounts';
import { useActionForm } from '@/hooks/use-action-form';
import { FormFailure } from './form-failure';
import { inputs } from './inputs';
import { ResendCodeButton } from './resend-code-button';

export function NewPasswordForm({ email }: { email: string }): ReactElement {
  const toast = useToast();
  const form = useActionForm({
    schema: resetBody.omit({ email: true }),
    defaultValues: { code: '', password: '' },
    action: async ({ code, password }) => {
      await resetPassword({ email, code, password });
      toast.show('Your password is changed.');
      // The code is spent by now, so a sign-in that fails is tried again from Sign In.
      await signIn({ email, password }).catch(() => router.dismissTo('/sign-in'));
    },
  });
  const input = { control: form.control, onSubmitEditing: form.submit };
  return (
    <>
      <FormField {...input} {...inputs.code} name="code" />
      <FormField {...input} {...inputs.newPassword} name="password" label="New password" />
      <FormFailure form={form} />
      <Button label="Change password" busy={form.busy} onPress={form.submit} />
      <ResendCodeButton resend={() => requestPasswordReset(email)} />
    </>
  );
}
