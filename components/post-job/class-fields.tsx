import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { QueryState } from '@/components/ui/query-state';
import { SelectField } from '@/components/ui/select-field';
import { useConfig } from '@/hooks/api/config';
import type { TypedJob } from './job-form';

type ChoiceProps = { name: 'subject' | 'grade'; label: string; choices: string[] };

function Choice({ name, label, choices }: ChoiceProps): ReactElement {
  const { field, fieldState } = useController<TypedJob, typeof name>({ name });
  return (
    <SelectField
      label={label}
      options={choices.map((value) => ({ value, label: value }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      className="shrink grow basis-[7.5rem]"
    />
  );
}

export function ClassFields(): ReactElement {
  return (
    <QueryState query={useConfig()} part>
      {({ subjects, grades }) => (
        <View className="flex-row flex-wrap gap-2.5">
          <Choice name="subject" label="Subject" choices={subjects} />
          <Choice name="grade" label="Grade" choices={grades} />
        </View>
      )}
    </QueryState>
  );
}
