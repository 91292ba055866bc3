import type { School } from '@earlybell/domain/contract/shapes';
import { formatTime } from '@earlybell/domain/format';
import { useRef, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { fetchLastTimes } from '@/hooks/api/board';
import type { TypedJob } from './job-form';
import { SchoolPicker } from './school-picker';

export function SchoolField({ autoFocus }: { autoFocus: boolean }): ReactElement {
  const { control, getValues, setValue } = useFormContext<TypedJob>();
  const { field, fieldState } = useController({ control, name: 'school' });
  const offered = useRef({ startTime: '', endTime: '' });

  /** Fills in the school's last-used times, but never over times that someone typed. */
  async function offerLastTimes(school: School): Promise<void> {
    const { times } = await fetchLastTimes(school.id);
    if (!times || getValues('school')?.id !== school.id) return;
    for (const name of ['startTime', 'endTime'] as const) {
      if (!['', offered.current[name]].includes(getValues(name))) continue;
      offered.current[name] = formatTime(times[name]);
      setValue(name, offered.current[name], { shouldValidate: true });
    }
  }

  return (
    <SchoolPicker
      ref={field.ref}
      label="School"
      autoFocus={autoFocus}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(school) => {
        field.onChange(school);
        // If they do not come, the times are simply typed.
        if (school) offerLastTimes(school).catch(() => undefined);
      }}
    />
  );
}
