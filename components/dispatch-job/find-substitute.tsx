import type { JobRecord } from '@earlybell/domain/contract/board';
import type { Employee } from '@earlybell/domain/contract/shapes';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { AssignDialog } from './assign-dialog';
import { FreeAndNearby } from './free-and-nearby';

export function FindSubstitute({ job }: { job: JobRecord }): ReactElement {
  const [assigning, setAssigning] = useState<{ person: Employee | null }>();
  return (
    <>
      {job.status === 'open' && (
        <>
          <FreeAndNearby jobId={job.id} onAssign={(person) => setAssigning({ person })} />
          <Button
            label="Assign by name"
            icon="search-outline"
            variant="secondary"
            compact
            onPress={() => setAssigning({ person: null })}
          />
        </>
      )}
      {/* It outlives the open status, so that dispatch is told if someone accepts first. */}
      {assigning && (
        <AssignDialog
          job={job}
          suggested={assigning.person}
          onClose={() => setAssigning(undefined)}
        />
      )}
    </>
  );
}
