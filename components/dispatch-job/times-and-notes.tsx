import { optionalLongText } from '@earlybell/domain/contract/fields';
import type { Job } from '@earlybell/domain/contract/shapes';
import { formatTime } from '@earlybell/domain/format';
import { typedTime } from '@earlybell/domain/typed-time';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { FormField } from '@/components/ui/form-field';
import { TimeField } from '@/components/ui/time-field';

export const timesAndNotes = z.object({
  startTime: typedTime,
  endTime: typedTime,
  notes: optionalLongText,
});

type Typed = z.input<typeof timesAndNotes>;

export const typedTimesAndNotes = (job?: Job): Typed => ({
  startTime: job ? formatTime(job.startTime) : '',
  endTime: job ? formatTime(job.endTime) : '',
  notes: job?.notes ?? '',
});

type TimesAndNotesProps = { timesFixed?: boolean; onSubmit: () => void };

/** The fields that posting and editing share, for a form given by `FormProvider`. */
export function TimesAndNotes({ timesFixed, onSubmit }: TimesAndNotesProps): ReactElement {
  const { control, setFocus } = useFormContext<Typed>();
  const time = { control, readOnly: timesFixed, className: 'shrink grow basis-[7.5rem]' };
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <TimeField
          {...time}
          name="startTime"
          label="Start"
          placeholder="e.g. 8:15"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('endTime')}
        />
        <TimeField
          {...time}
          name="endTime"
          label="End"
          placeholder="e.g. 3:15"
          onSubmitEditing={onSubmit}
        />
      </View>
      <FormField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Room, parking, where the plans are"
        multiline
      />
    </>
  );
}
