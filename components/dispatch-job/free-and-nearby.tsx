import type { Employee } from '@earlybell/domain/contract/shapes';
import { formatMiles, formatName } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { CallButton } from '@/components/contact/call-button';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { SectionLabel } from '@/components/ui/section-label';
import { useCandidates } from '@/hooks/api/board';

type FreeAndNearbyProps = {
  jobId: string;
  /** Null leaves dispatch to pick someone by name. */
  onAssign: (person: Employee | null) => void;
};

export function FreeAndNearby({ jobId, onAssign }: FreeAndNearbyProps): ReactElement {
  const candidates = useCandidates(jobId);
  return (
    <>
      <SectionLabel>Free and nearby</SectionLabel>
      <QueryState query={candidates} part>
        {() => (
          <RowGroup>
            {candidates.items.length === 0 && (
              <ListRow
                title="Nobody who matches is free"
                subtitle="Anyone on the roster can still be assigned by name."
              />
            )}
            {candidates.items.map(({ person, distanceMiles }) => (
              <ListRow
                key={person.id}
                title={formatName(person)}
                subtitle={formatMiles(distanceMiles)}
                trailing={
                  <>
                    <CallButton person={person} look="icon" />
                    <Button
                      label="Assign"
                      accessibilityLabel={`Assign ${formatName(person)}`}
                      variant="secondary"
                      compact
                      onPress={() => onAssign(person)}
                    />
                  </>
                }
              />
            ))}
            {candidates.hasNextPage && (
              <Button
                variant="link"
                label={candidates.isFetchNextPageError ? 'That didn’t load. Retry' : 'Show more'}
                busy={candidates.isFetchingNextPage}
                onPress={() => void candidates.fetchNextPage()}
              />
            )}
            <ListRow icon="search-outline" title="Assign by name" onPress={() => onAssign(null)} />
          </RowGroup>
        )}
      </QueryState>
    </>
  );
}
