import type { JobRecord } from '@earlybell/domain/contract/board';
import type { Employee } from '@earlybell/domain/contract/shapes';
import { useState, type ReactElement } from 'react';
import { AssignDialog } from './assign-dialog';
import { FreeAndNearby } from './free-and-nearby';

type FindSubstituteProps = { job: JobRecord; onAssigned?: () => void };

export function FindSubstitute({ job, onAssigned }: FindSubstituteProps): ReactElement {
  const [assigning, setAssigning] = useState<{ person: Employee | null }>();
  return (
    <>
      {job.status === 'open' && (
        <FreeAndNearby jobId={job.id} onAssign={(person) => setAssigning({ person })} />
      )}
      {/* It outlives the open status, so that dispatch is told if someone accepts first. */}
      {assigning && (
        <AssignDialog
          job={job}
          suggested={assigning.person}
          onAssigned={onAssigned}
          onClose={() => setAssigning(undefined)}
        />
      )}
    </>
  );
}
