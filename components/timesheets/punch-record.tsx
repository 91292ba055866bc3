import type { DispatchAssignment } from '@earlybell/domain/contract/shapes';
import { Fragment, type ReactNode } from 'react';
import { PunchRow } from '@/components/hours/punch-row';
import { RowGroup } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';

/** The punches that count, and under them those that an edit replaced. */
export function PunchRecord({
  assignment: { job, punches },
}: {
  assignment: DispatchAssignment;
}): ReactNode {
  const sections = {
    Punches: punches.filter((punch) => punch.counted),
    'Original punches': punches.filter((punch) => !punch.counted),
  };
  return Object.entries(sections).map(
    ([title, shown]) =>
      shown.length > 0 && (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <RowGroup>
            {shown.map((punch) => (
              <PunchRow key={punch.id} job={job} punch={punch} />
            ))}
          </RowGroup>
        </Fragment>
      ),
  );
}
