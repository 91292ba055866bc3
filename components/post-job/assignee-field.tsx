import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { SubstitutePicker } from '@/components/dispatch-job/substitute-picker';
import { SwitchRow } from '@/components/ui/list-row';
import type { TypedJob } from './job-form';

// While this is shown the form needs a substitute, so a half-typed name never alerts everyone.
function Assignee(): ReactElement {
  const { field, fieldState } = useController<TypedJob, 'assignee'>({
    name: 'assignee',
    defaultValue: null,
    shouldUnregister: true,
  });
  return (
    <SubstitutePicker
      label="Assign to"
      autoFocus
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

type AssigneeFieldProps = { assigning: boolean; onChange: (assigning: boolean) => void };

export function AssigneeField({ assigning, onChange }: AssigneeFieldProps): ReactElement {
  return (
    <>
      <View className="-my-2">
        <SwitchRow
          title="Assign to someone"
          subtitle="No alerts. Also records work already done."
          value={assigning}
          onChange={onChange}
        />
      </View>
      {assigning && <Assignee />}
    </>
  );
}
