import type { Assignment } from '@earlybell/domain/contract/shapes';
import { pairsOf } from '@earlybell/domain/hours';
import type { Instant } from '@earlybell/domain/instant';
import { isUpcoming } from '@earlybell/domain/punches';
import type { ComponentProps, ReactElement } from 'react';
import { Pill } from '@/components/ui/pill';

type AssignmentStatusProps = { assignment: Assignment; now: Instant };

function progressOf({
  assignment,
  now,
}: AssignmentStatusProps): ComponentProps<typeof Pill> | null {
  const last = pairsOf(assignment.punches).at(-1);
  const over = !isUpcoming(assignment, now);
  if (last?.out === null) {
    return over
      ? { label: 'No punch-out', tone: 'danger' }
      : { label: 'Punched in', tone: 'success' };
  }
  if (!last && assignment.job.status === 'cancelled') return null;
  if (assignment.timesheet.status === 'approved') return { label: 'Approved', tone: 'success' };
  if (last) return { label: 'Pending', tone: 'warning' };
  return over ? { label: 'No punches', tone: 'danger' } : { label: 'Assigned', tone: 'info' };
}

/** One pill, or two for a cancelled job that was worked anyway. */
export function AssignmentStatus(props: AssignmentStatusProps): ReactElement {
  const progress = progressOf(props);
  return (
    <>
      {props.assignment.job.status === 'cancelled' && <Pill label="Cancelled" tone="danger" />}
      {progress && <Pill {...progress} />}
    </>
  );
}
