import { formatName } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { inputs } from '@/components/auth/inputs';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/auth/use-me';
import type { ProfileForm } from '@/hooks/auth/use-profile-form';

export function ProfileHero(): ReactElement {
  const me = useMe();
  return (
    <HeroCard
      overline={`Employee ID ${me.employeeId}`}
      title={formatName(me)}
      subtitle={me.email ?? undefined}
    />
  );
}

export function ProfileCard({ form }: { form: ProfileForm }): ReactElement {
  const input = { control: form.control, onSubmitEditing: form.submit };
  return (
    <Card className="gap-3">
      <FormField
        {...input}
        name="firstName"
        label="First name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <FormField {...input} {...inputs.phone} name="phone" />
      <Text variant="caption">Dispatch can change your last name or email.</Text>
      <FailureBanner error={form.failure} onRetry={form.submit} />
      {form.formState.isDirty && (
        <Button label="Save profile" busy={form.busy} onPress={form.submit} />
      )}
    </Card>
  );
}
