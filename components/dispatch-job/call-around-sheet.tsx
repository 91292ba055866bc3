import type { ReactElement } from 'react';
import { BoardCard } from '@/components/board/board-card';
import { Banner } from '@/components/ui/banner';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { useJobRecord } from '@/hooks/api/board';
import { FindSubstitute } from './find-substitute';

type CallAroundSheetProps = { jobId: string; onClose: () => void };

/** Who could take an urgent job, to call and assign without leaving the board. */
export function CallAroundSheet({ jobId, onClose }: CallAroundSheetProps): ReactElement {
  const record = useJobRecord(jobId);
  return (
    <Sheet visible title="Call a substitute" onClose={onClose}>
      <QueryState query={record} part>
        {(job) => (
          <>
            <BoardCard job={job} />
            {job.status !== 'open' && <Banner message="This job no longer needs a substitute." />}
            <FindSubstitute job={job} onAssigned={onClose} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
