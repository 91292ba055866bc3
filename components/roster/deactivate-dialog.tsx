import type { Employee, Job } from '@earlybell/domain/contract/shapes';
import { formatCount, formatDate, formatName } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { useChangeEmployee, useReopenableJobs } from '@/hooks/api/roster';
import { formatJobTimes } from '@/utils/job-text';

function Reopening({ jobs }: { jobs: Job[] }): ReactElement {
  if (jobs.length === 0) return <Banner message="They have no assignments to reopen." />;
  return (
    <>
      <Banner
        tone="warning"
        message={`${formatCount(jobs.length, 'assignment')} will reopen, and alerts will go out.`}
      />
      <RowGroup>
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            title={job.school.name}
            subtitle={[formatDate(job.date), formatJobTimes(job)]}
          />
        ))}
      </RowGroup>
    </>
  );
}

type DeactivateDialogProps = { person: Employee; visible: boolean; onClose: () => void };

export function DeactivateDialog({
  person,
  visible,
  onClose,
}: DeactivateDialogProps): ReactElement {
  const reopenable = useReopenableJobs(person.id, visible);
  const change = useChangeEmployee();

  return (
    <ConfirmDialog
      danger
      visible={visible}
      title={`Deactivate ${formatName(person)}?`}
      message="They are signed out and cannot sign in until reactivated. Hours already punched stay."
      confirmLabel="Deactivate"
      busy={change.isPending}
      error={change.error?.message}
      onConfirm={() =>
        change.mutate(
          { params: { id: person.id }, body: { rosterStatus: 'inactive' } },
          { onSuccess: onClose },
        )
      }
      onCancel={() => {
        change.reset();
        onClose();
      }}
    >
      {person.role === 'substitute' && (
        <QueryState query={reopenable} part>
          {({ jobs }) => <Reopening jobs={jobs} />}
        </QueryState>
      )}
    </ConfirmDialog>
  );
}
