import type { DispatchAssignment } from '@earlybell/domain/contract/shapes';
import { formatDate, formatDuration, formatName } from '@earlybell/domain/format';
import { isPunchedIn } from '@earlybell/domain/hours';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CallButton } from '@/components/contact/call-button';
import { Button } from '@/components/ui/button';
import { useToast } from '@/components/ui/toast';
import { useApproveTimesheet } from '@/hooks/api/timesheets';
import { hapticSuccess } from '@/utils/haptics';

/** Someone with no punches may still have worked, so it takes an edit to say that they did not. */
const offersApproval = ({ punches, timesheet }: DispatchAssignment): boolean =>
  timesheet.status === 'pending' &&
  !isPunchedIn(punches) &&
  (punches.length > 0 || timesheet.editedAt !== null);

type TimesheetActionsProps = {
  assignment: DispatchAssignment;
  onEdit: () => void;
  /** False keeps the buttons at their own width, at the end of a table row. */
  stretch?: boolean;
};

export function TimesheetActions({
  assignment,
  onEdit,
  stretch = true,
}: TimesheetActionsProps): ReactElement {
  const { job, timesheet } = assignment;
  const { minutesWorked } = timesheet;
  const approval = useApproveTimesheet();
  const toast = useToast();
  const name = formatName(job.acceptedBy);
  const whose = `${name}, ${formatDate(job.date, 'monthDay')}`;
  const width = stretch ? 'grow' : undefined;

  function approve(): void {
    approval.mutateAsync({ params: { jobId: job.id }, body: { minutesWorked } }).then(
      () => {
        hapticSuccess();
        toast.show(`Approved ${formatDuration(minutesWorked)} for ${name}.`);
      },
      (error: Error) => toast.error(error.message),
    );
  }

  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      {timesheet.status === 'pending' && timesheet.flags.length > 0 && (
        <CallButton person={job.acceptedBy} className={width} />
      )}
      <Button
        compact
        label="Edit"
        accessibilityLabel={`Edit ${whose}`}
        icon="create-outline"
        variant="secondary"
        className={width}
        onPress={onEdit}
      />
      {offersApproval(assignment) && (
        <Button
          compact
          label="Approve"
          accessibilityLabel={`Approve ${whose}`}
          busy={approval.isPending}
          className={width}
          onPress={approve}
        />
      )}
    </View>
  );
}
