import type { PeriodSearch } from '@earlybell/domain/contract/timesheets';
import { formatCount, formatDuration } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useToast } from '@/components/ui/toast';
import { useApproveReady, useFindReady } from '@/hooks/api/timesheets';
import { hapticSuccess } from '@/utils/haptics';

function describeOutcome(approved: number, asked: number): string {
  const done = `Approved ${formatCount(approved, 'timesheet')}.`;
  if (approved === asked) return done;
  return `${done} Left ${formatCount(asked - approved, 'timesheet')} whose hours changed or overlap another job’s.`;
}

type ApproveReadyButtonProps = { scope: PeriodSearch; count?: number };

export function ApproveReadyButton({ scope, count = 0 }: ApproveReadyButtonProps): ReactElement {
  const ready = useFindReady();
  const approval = useApproveReady();
  const toast = useToast();
  const [confirming, setConfirming] = useState(false);
  const approvals = ready.data?.approvals ?? [];
  const minutes = approvals.reduce((sum, { minutesWorked }) => sum + minutesWorked, 0);

  function ask(): void {
    approval.reset();
    ready.mutate(
      { query: scope },
      {
        onSuccess: (found) =>
          found.approvals.length > 0
            ? setConfirming(true)
            : toast.show('None of those are left to approve.'),
        onError: (error) => toast.error(error.message),
      },
    );
  }

  function approve(): void {
    approval.mutate(approvals, {
      onSuccess: (approved) => {
        setConfirming(false);
        hapticSuccess();
        toast.show(describeOutcome(approved, approvals.length));
      },
    });
  }

  return (
    <>
      {count > 0 && (
        <Button
          compact
          label={`Approve ${count.toLocaleString('en-US')} with no flags`}
          icon="checkmark-done-outline"
          variant="secondary"
          busy={ready.isPending}
          className="grow"
          onPress={ask}
        />
      )}
      <ConfirmDialog
        visible={confirming}
        title={`Approve ${formatCount(approvals.length, 'timesheet')}?`}
        message={`That is ${formatDuration(minutes)} in all. Flagged timesheets, and days that are not over, stay pending.`}
        confirmLabel="Approve"
        busy={approval.isPending}
        error={approval.error?.message}
        onConfirm={approve}
        onCancel={() => setConfirming(false)}
      />
    </>
  );
}
