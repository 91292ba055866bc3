import { newEmployee } from '@earlybell/domain/contract/roster';
import { roles, type Employee } from '@earlybell/domain/contract/shapes';
import { formatName } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useToast } from '@/components/ui/toast';
import { useAddEmployee, useChangeEmployee } from '@/hooks/api/roster';
import { useActionForm } from '@/hooks/use-action-form';
import { roleNames } from './standing';

type EmployeeSheetProps = {
  /** The person to edit. Without one, the sheet adds someone. */
  person?: Employee;
  onClose: () => void;
};

export function EmployeeSheet({ person, onClose }: EmployeeSheetProps): ReactElement {
  const add = useAddEmployee();
  const change = useChangeEmployee();
  const toast = useToast();
  const form = useActionForm({
    schema: newEmployee,
    defaultValues: {
      role: 'substitute',
      employeeId: person?.employeeId ?? '',
      lastName: person?.lastName ?? '',
      firstName: person?.firstName ?? '',
      email: person?.email ?? '',
    },
    action: async (entry) => {
      if (person) {
        // Sending an unchanged email would vouch for one that the person chose.
        const body = { ...entry, email: entry.email === person.email ? undefined : entry.email };
        await change.mutateAsync({ params: { id: person.id }, body });
      } else {
        const added = await add.mutateAsync({ body: entry });
        toast.show(`${formatName(added)} can now register with ID ${added.employeeId}.`);
      }
      onClose();
    },
  });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const input = {
    control: form.control,
    onSubmitEditing: form.submit,
    autoComplete: 'off',
    autoCorrect: false,
  } as const;

  return (
    <FormSheet
      form={form}
      title={person ? 'Edit details' : 'Add an employee'}
      submitLabel={person ? 'Save' : 'Add to roster'}
      onClose={onClose}
    >
      {!person && (
        <ChipGroup label="Role" role="radiogroup">
          {roles.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={roleNames[option]}
              selected={role.value === option}
              onPress={() => role.onChange(option)}
            />
          ))}
        </ChipGroup>
      )}
      <FormField {...input} name="employeeId" label="Employee ID" autoCapitalize="characters" />
      <FormField {...input} name="lastName" label="Last name" autoCapitalize="words" />
      <FormField {...input} name="firstName" label="First name (optional)" autoCapitalize="words" />
      <FormField
        {...input}
        name="email"
        label={person || role.value === 'dispatcher' ? 'Email' : 'Email (optional)'}
        hint={
          person?.registered
            ? 'Changing it signs them out and clears their home base.'
            : 'They can then register with this address only.'
        }
        inputMode="email"
        autoCapitalize="none"
      />
    </FormSheet>
  );
}
