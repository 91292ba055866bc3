import type { DispatchAssignment } from '@earlybell/domain/contract/shapes';
import { formatDate, formatName } from '@earlybell/domain/format';
import { toInstant } from '@earlybell/domain/instant';
import { findPairProblem, resolvePairs } from '@earlybell/domain/punch-edit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { FormField } from '@/components/ui/form-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useEditPunches } from '@/hooks/api/timesheets';
import { useNow } from '@/hooks/device/use-now';
import { useActionForm } from '@/hooks/use-action-form';
import { formatJobTimes } from '@/utils/job-text';
import { hoursForm, startingHours } from './hours-form';
import { PairFields } from './pair-fields';

type EditHoursSheetProps = { assignment: DispatchAssignment; onClose: () => void };

export function EditHoursSheet({ assignment, onClose }: EditHoursSheetProps): ReactElement {
  const { job, timesheet } = assignment;
  const now = useNow();
  const edit = useEditPunches();
  const toast = useToast();
  const form = useActionForm({
    schema: hoursForm,
    defaultValues: startingHours(assignment, now),
    action: async ({ pairs: typed, reason }): Promise<void> => {
      const pairs = resolvePairs(typed, job.date, job.school.timeZone);
      const problem = findPairProblem(pairs, toInstant(Date.now()));
      if (problem) {
        form.setError(`pairs.${problem.index}.${problem.side}`, { message: problem.message });
        return;
      }
      await edit.mutateAsync({ params: { jobId: job.id }, body: { pairs, reason } });
      toast.show('Hours saved, and pending approval.');
      onClose();
    },
  });
  const pairsError = form.formState.errors.pairs?.message;

  return (
    <FormSheet form={form} title="Edit hours" submitLabel="Save hours" onClose={onClose}>
      <View>
        <Text variant="strong">{formatName(job.acceptedBy)}</Text>
        <Text variant="label">{`${formatDate(job.date)} · scheduled ${formatJobTimes(job)}`}</Text>
      </View>
      {timesheet.disputeNote !== null && (
        <Banner icon="chatbubble-outline" lead="Their note:" message={timesheet.disputeNote} />
      )}
      <PairFields form={form} job={job} />
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The substitute sees this. Their own punches stay on record."
        onSubmitEditing={form.submit}
      />
      {pairsError ? <Banner tone="danger" message={pairsError} /> : null}
    </FormSheet>
  );
}
