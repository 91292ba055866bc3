import type { JobRecord } from '@earlybell/domain/contract/board';
import type { ReactElement } from 'react';
import { JobAlerts } from '@/components/alerts/job-alerts';
import { Banner } from '@/components/ui/banner';
import { NoteCard } from '@/components/ui/note-card';
import { FindSubstitute } from './find-substitute';
import { JobActions } from './job-actions';
import { JobHistory } from './job-history';
import { JobSubstitute } from './job-substitute';
import { PostingDays } from './posting-days';

type JobSectionsProps = { job: JobRecord; onOpenJob: (jobId: string) => void };

/** All that dispatch can see and do about a job, for its page and for the board's panel. */
export function JobSections({ job, onOpenJob }: JobSectionsProps): ReactElement {
  const { replacedById } = job;
  return (
    <>
      {job.status === 'cancelled' && (
        <Banner
          tone="neutral"
          lead={replacedById ? 'Released.' : 'Cancelled.'}
          message={job.cancelReason ?? 'No reason was given.'}
          action={
            replacedById
              ? { label: 'Open the new job', onPress: () => onOpenJob(replacedById) }
              : undefined
          }
        />
      )}
      {job.acceptedBy && <JobSubstitute job={job} person={job.acceptedBy} />}
      <FindSubstitute job={job} />
      <JobActions job={job} onOpenJob={onOpenJob} />
      <NoteCard label="Notes" note={job.notes} />
      {job.multiDay && <PostingDays job={job} onOpenJob={onOpenJob} />}
      <JobAlerts jobId={job.id} />
      <JobHistory job={job} />
    </>
  );
}
