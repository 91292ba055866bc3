import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { SchoolDay } from '@earlybell/domain/contract/board';
import { snowDay } from '@earlybell/domain/contract/dispatch';
import { formatCount, formatDate } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Field } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useDaySummary } from '@/hooks/api/board';
import { useJobAction } from '@/hooks/api/job-actions';
import { useActionForm } from '@/hooks/use-action-form';
import { SchoolChoices } from './school-choices';

type CloseSchoolsProps = { date: CalendarDate; onClosed: () => void };

export function CloseSchools({ date, onClosed }: CloseSchoolsProps): ReactElement {
  const toast = useToast();
  const summary = useDaySummary(date);
  const close = useJobAction('snowDay');
  /** Undefined stands for every school. */
  const [chosen, setChosen] = useState<SchoolDay[]>();
  const [reason, setReason] = useState<string>();
  const form = useActionForm({
    schema: snowDay.pick({ reason: true }),
    defaultValues: { reason: 'School is closed for snow.' },
    action: async (values) => setReason(values.reason),
  });

  function cancelJobs(reason: string): void {
    const body = { date, reason, schoolIds: chosen?.map((school) => school.id) };
    close.mutate(
      { body },
      {
        onSuccess: ({ cancelled }) => {
          toast.show(`${formatCount(cancelled, 'job')} cancelled.`);
          onClosed();
        },
      },
    );
  }

  return (
    <QueryState query={summary}>
      {({ counts }) => {
        const count =
          chosen?.reduce((sum, school) => sum + school.jobCount, 0) ?? counts.open + counts.filled;
        const label = `Cancel ${formatCount(count, 'job')}`;
        const whyNot = chosen?.length === 0 ? 'Choose a school first' : 'No jobs to cancel';
        const where = chosen ? formatCount(chosen.length, 'school') : 'all schools';
        return (
          <>
            <Card className="gap-3">
              <Field label="Which schools are closed?">
                <ChipGroup label="Which schools are closed?" role="radiogroup">
                  <Chip
                    role="radio"
                    label="All schools"
                    selected={!chosen}
                    onPress={() => setChosen(undefined)}
                  />
                  <Chip
                    role="radio"
                    label="Only some"
                    selected={Boolean(chosen)}
                    onPress={() => setChosen(chosen ?? [])}
                  />
                </ChipGroup>
              </Field>
              {chosen && <SchoolChoices date={date} chosen={chosen} onChange={setChosen} />}
              <FormField
                control={form.control}
                name="reason"
                label="Reason"
                hint="Substitutes read this in their notice."
                onSubmitEditing={form.submit}
              />
            </Card>
            <Button
              variant="dangerFilled"
              label={count > 0 ? label : whyNot}
              disabled={count === 0}
              onPress={form.submit}
            />
            <Text variant="caption" className="text-center">
              Completed jobs and hours already punched stay as they are.
            </Text>
            {reason !== undefined && (
              <ConfirmDialog
                visible
                danger
                title={`Close ${where}?`}
                message={`Every open and filled job at ${where} on ${formatDate(date, 'long')} is cancelled, and its substitute gets a notice. This cannot be undone.`}
                confirmLabel={label}
                busy={close.isPending}
                error={close.error?.message}
                onConfirm={() => cancelJobs(reason)}
                onCancel={() => setReason(undefined)}
              />
            )}
          </>
        );
      }}
    </QueryState>
  );
}
