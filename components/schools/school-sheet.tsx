import { schoolIdentity, type DispatchSchool } from '@earlybell/domain/contract/schools';
import { parsePosition } from '@earlybell/domain/coordinates';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormField } from '@/components/ui/form-field';
import { FormSheet } from '@/components/ui/form-sheet';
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
  /** The school to edit. Without one, the sheet adds a school. */
  school?: DispatchSchool;
  onClose: () => void;
  onSaved?: (school: DispatchSchool) => void;
};

export function SchoolSheet({ school, onClose, onSaved }: SchoolSheetProps): ReactElement {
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
      onClose();
      onSaved?.(saved);
    },
  });
  const input = { control: form.control, onSubmitEditing: form.submit, autoCorrect: false };

  return (
    <FormSheet
      form={form}
      title={school ? 'Edit school' : 'Add a school'}
      submitLabel={school ? 'Save' : 'Add school'}
      onClose={onClose}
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
      {school && <RetireSchool school={school} onDone={onClose} />}
    </FormSheet>
  );
}
