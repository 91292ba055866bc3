import { CODE_DIGITS } from '@earlybell/domain/contract/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewPasswordForm } from '@/components/auth/new-password-form';
import { ResetRequestForm } from '@/components/auth/reset-request-form';
import { AuthScreen } from '@/components/ui/auth-screen';

export default function ForgotPasswordScreen(): ReactElement {
  // In the address, since a phone's browser may reload the page during the trip to the mail app.
  const { email = '', sentTo } = useLocalSearchParams<{ email?: string; sentTo?: string }>();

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
      <ResetRequestForm email={email} onSent={(address) => router.setParams({ sentTo: address })} />
    </AuthScreen>
  );
}
