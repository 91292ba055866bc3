import type { Job } from '@earlybell/domain/contract/shapes';
import { formatDate, formatDuration } from '@earlybell/domain/format';
import { minutesOf } from '@earlybell/domain/hours';
import type { Instant } from '@earlybell/domain/instant';
import { resolvePairs } from '@earlybell/domain/punch-edit';
import { dateAt } from '@earlybell/domain/school-time';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TimeField } from '@/components/ui/time-field';
import type { ActionForm } from '@/hooks/use-action-form';
import { typedPairs, type ParsedHours, type TypedHours } from './hours-form';

const sides = [
  { side: 'in', label: 'In' },
  { side: 'out', label: 'Out' },
] as const;

type PairFieldsProps = { form: ActionForm<TypedHours, ParsedHours>; job: Job };

/** A row of In and Out for each pair, with the total that they come to. */
export function PairFields({ form: { control, submit }, job }: PairFieldsProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'pairs' });
  const readable = typedPairs.safeParse(useWatch({ control, name: 'pairs' })).data;
  const pairs = readable && resolvePairs(readable, job.date, job.school.timeZone);

  function otherDay(at?: Instant | null): string | undefined {
    const date = at ? dateAt(at, job.school.timeZone) : job.date;
    return date === job.date ? undefined : `On ${formatDate(date)}`;
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row items-start gap-1">
          <View className="flex-1 flex-row flex-wrap gap-2">
            {sides.map(({ side, label }) => (
              <TimeField
                key={side}
                control={control}
                name={`pairs.${index}.${side}`}
                label={index === 0 ? label : `${label} ${index + 1}`}
                icon={undefined}
                hint={otherDay(pairs?.[index]?.[side])}
                onSubmitEditing={submit}
                className="shrink grow basis-[6.5rem]"
              />
            ))}
          </View>
          <View className="pt-7">
            <IconButton
              icon="trash-outline"
              label={`Remove pair ${index + 1}`}
              variant="plain"
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      {fields.length === 0 && (
        <Text tone="secondary">With no times, this job has no hours to pay.</Text>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Button
          label="Add a pair"
          icon="add"
          variant="link"
          onPress={() => append({ in: '', out: '', was: null })}
        />
        <Text variant="strong" aria-live="polite">
          {`Total ${pairs ? formatDuration(Math.max(0, minutesOf(pairs))) : '–'}`}
        </Text>
      </View>
    </>
  );
}
