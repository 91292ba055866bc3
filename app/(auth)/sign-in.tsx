import { credentials } from '@earlybell/domain/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EndingBanner } from '@/components/auth/ending-banner';
import { FormFailure } from '@/components/auth/form-failure';
import { inputs } from '@/components/auth/inputs';
import { AuthScreen } from '@/components/ui/auth-screen';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { signIn } from '@/hooks/api/accounts';
import { useActionForm } from '@/hooks/use-action-form';

export default function SignInScreen(): ReactElement {
  const form = useActionForm({
    schema: credentials,
    defaultValues: { email: '', password: '' },
    action: signIn,
  });
  const input = { control: form.control, onSubmitEditing: form.submit };
  const forgotPassword = (): void =>
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } });

  return (
    <AuthScreen title="Sign in">
      <EndingBanner />
      <FormField {...input} {...inputs.email} name="email" />
      <FormField {...input} {...inputs.password} name="password" enterKeyHint="go" />
      <Button
        label="Forgot password?"
        variant="link"
        className="-my-2 self-end"
        onPress={forgotPassword}
      />
      <FormFailure form={form} />
      <Button label="Sign in" busy={form.busy} onPress={form.submit} />
      <Text variant="label" className="mt-2.5 text-center">
        New here? Have your employee ID ready.
      </Text>
      <Button label="Register" variant="secondary" onPress={() => router.push('/register')} />
    </AuthScreen>
  );
}
