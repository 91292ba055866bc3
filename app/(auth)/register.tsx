import { registrationBody } from '@earlybell/domain/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormFailure } from '@/components/auth/form-failure';
import { inputs } from '@/components/auth/inputs';
import { AuthScreen } from '@/components/ui/auth-screen';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { register } from '@/hooks/api/accounts';
import { useActionForm } from '@/hooks/use-action-form';

export default function RegisterScreen(): ReactElement {
  const form = useActionForm({
    schema: registrationBody,
    defaultValues: { employeeId: '', lastName: '', email: '', phone: '', password: '' },
    action: async (body) => {
      const registrationId = await register(body);
      router.push({ pathname: '/verify-code', params: { registrationId, email: body.email } });
    },
  });
  const input = { control: form.control, onSubmitEditing: form.submit };
  const halfInput = { ...input, autoCorrect: false, className: 'shrink grow basis-[8rem]' };

  return (
    <AuthScreen
      title="Register"
      subtitle="Use the ID and name on your employer’s roster."
      back="/sign-in"
    >
      <View className="flex-row flex-wrap gap-gutter">
        <FormField
          {...halfInput}
          name="employeeId"
          label="Employee ID"
          autoCapitalize="characters"
          autoComplete="off"
        />
        <FormField
          {...halfInput}
          name="lastName"
          label="Last name"
          autoCapitalize="words"
          autoComplete="family-name"
        />
      </View>
      <FormField {...input} {...inputs.email} name="email" />
      <FormField {...input} {...inputs.phone} name="phone" />
      <FormField {...input} {...inputs.newPassword} name="password" enterKeyHint="go" />
      <FormFailure form={form} employeeId={form.getValues('employeeId').trim()} />
      <Button label="Register" busy={form.busy} onPress={form.submit} />
    </AuthScreen>
  );
}
