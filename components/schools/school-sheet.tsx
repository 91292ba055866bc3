import { schoolIdentity, type DispatchSchool } from '@earlybell/domain/contract/schools';
import { parsePosition } from '@earlybell/domain/coordinates';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { useAddSchool, useChangeSchool } from '@/hooks/api/schools';
import { useActionForm } from '@/hooks/use-action-form';
import { RetireSchool } from './retire-school';

const schoolForm = schoolIdentity.extend({
  coordinates: z
    .string()
    .trim()
    .refine(
      (typed) => typed === '' || parsePosition(typed),
      'Enter a latitude and a longitude, like 41.7448, -87.5502.',
    )
    .transform((typed) => parsePosition(typed) ?? { lat: null, lng: null }),
});

type SchoolSheetProps = {
  visible: boolean;
  /** The school to edit. Without one, the sheet adds a school. */
  school?: DispatchSchool;
  onClose: () => void;
  onSaved?: (school: DispatchSchool) => void;
};

function SchoolForm({ visible, school, onClose, onSaved }: SchoolSheetProps): ReactElement {
  const add = useAddSchool();
  const change = useChangeSchool();
  const form = useActionForm({
    schema: schoolForm,
    defaultValues: {
      name: school?.name ?? '',
      address: school?.address ?? '',
      coordinates: school && !school.approximate ? `${school.lat}, ${school.lng}` : '',
    },
    action: async ({ coordinates, ...identity }) => {
      const body = { ...identity, ...coordinates };
      const saved = await (school
        ? change.mutateAsync({ params: { id: school.id }, body })
        : add.mutateAsync({ body }));
      if (!school) form.reset();
      onClose();
      onSaved?.(saved);
    },
  });
  const input = { control: form.control, onSubmitEditing: form.submit, autoCorrect: false };

  return (
    <Sheet
      visible={visible}
      title={school ? 'Edit school' : 'Add a school'}
      onClose={onClose}
      footer={
        <Button label={school ? 'Save' : 'Add school'} busy={form.busy} onPress={form.submit} />
      }
    >
      <FormField {...input} name="name" label="Name" autoCapitalize="words" autoComplete="off" />
      <FormField
        {...input}
        name="address"
        label="Address"
        placeholder="Street, city, state and ZIP"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        {...input}
        name="coordinates"
        label="Coordinates (optional)"
        hint="Paste them from a maps app. Without them, distances count from the middle of the ZIP code."
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
      />
      {form.failure && <Banner tone="danger" message={form.failure.message} />}
      {school && <RetireSchool school={school} onDone={onClose} />}
    </Sheet>
  );
}

/** What was typed outlives a stray tap outside the sheet, until the school itself changes. */
export function SchoolSheet(props: SchoolSheetProps): ReactElement {
  return <SchoolForm key={JSON.stringify(props.school)} {...props} />;
}
