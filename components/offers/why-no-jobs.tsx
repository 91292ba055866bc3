import type { MissingJobs } from '@earlybell/domain/contract/offers';
import { formatCount } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { useMissingJobsOf } from '@/hooks/api/offers';
import { describeHidden, formatFilters } from '@/utils/offer-text';

function Explanation({ missing }: { missing: MissingJobs }): ReactElement {
  return (
    <RowGroup>
      {missing.hasHomeBase ? (
        <ListRow
          icon="briefcase-outline"
          title={`Sees ${formatCount(missing.listed, 'open job')}`}
          subtitle={formatFilters(missing)}
        />
      ) : (
        <ListRow
          icon="home-outline"
          title="No home base yet"
          subtitle="They get no jobs or alerts until they set one in Preferences."
        />
      )}
      {describeHidden(missing, 'their').map(({ filter, line }) => (
        <ListRow key={filter} icon="eye-off-outline" title={line} />
      ))}
    </RowGroup>
  );
}

/** Lets dispatch answer a registered substitute's "Why am I not seeing jobs?". */
export function WhyNoJobs({ personId }: { personId: string }): ReactElement {
  return (
    <QueryState query={useMissingJobsOf(personId)} part>
      {(missing) => <Explanation missing={missing} />}
    </QueryState>
  );
}
