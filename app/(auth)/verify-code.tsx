import {
  CODE_DIGITS,
  CODE_LIFE_MINUTES,
  verificationBody,
} from '@earlybell/domain/contract/accounts';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormFailure } from '@/components/auth/form-failure';
import { inputs } from '@/components/auth/inputs';
import { ResendCodeButton } from '@/components/auth/resend-code-button';
import { AuthScreen } from '@/components/ui/auth-screen';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { resendCode, verifyRegistration } from '@/hooks/api/accounts';
import { useActionForm } from '@/hooks/use-action-form';

type Params = { registrationId?: string; email?: string };

export default function VerifyCodeScreen(): ReactElement {
  const { registrationId = '', email = 'your email' } = useLocalSearchParams<Params>();
  const form = useActionForm({
    schema: verificationBody.pick({ code: true }),
    defaultValues: { code: '' },
    action: ({ code }) => verifyRegistration({ registrationId, code }),
  });
  if (!registrationId) return <Redirect href="/register" />;

  return (
    <AuthScreen
      title="Verify code"
      subtitle={`We sent a ${CODE_DIGITS}-digit code to ${email}. It works for ${CODE_LIFE_MINUTES} minutes.`}
      back="/register"
    >
      <FormField
        {...inputs.code}
        control={form.control}
        name="code"
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
      <Button label="Verify" busy={form.busy} onPress={form.submit} />
      <ResendCodeButton resend={() => resendCode(registrationId)} />
    </AuthScreen>
  );
}
