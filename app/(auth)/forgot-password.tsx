import { CODE_DIGITS } from '@earlybell/domain/contract/accounts';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NewPasswordForm } from '@/components/auth/new-password-form';
import { ResetRequestForm } from '@/components/auth/reset-request-form';
import { AuthScreen } from '@/components/ui/auth-screen';

export default function ForgotPasswordScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [sentTo, setSentTo] = useState<string | null>(null);

  return sentTo ? (
    <AuthScreen
      title="Choose a new password"
      subtitle={`If ${sentTo} has an account, a ${CODE_DIGITS}-digit code is on its way there.`}
      back="/sign-in"
    >
      <NewPasswordForm email={sentTo} />
    </AuthScreen>
  ) : (
    <AuthScreen
      title="Forgot password"
      subtitle="We will email you a code to choose a new one."
      back="/sign-in"
    >
      <ResetRequestForm email={email} onSent={setSentTo} />
    </AuthScreen>
  );
}
