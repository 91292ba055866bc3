import { formatName } from '@earlybell/domain/format';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { PersonPage } from '@/components/roster/person-page';
import { formatRoleAndId } from '@/components/roster/standing';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useRosterEntry } from '@/hooks/api/roster';

export default function PersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useRosterEntry(id);
  return (
    <Screen
      title={entry.data ? formatName(entry.data) : 'Employee'}
      eyebrow={entry.data && formatRoleAndId(entry.data)}
      back="/dispatch/roster"
      banner={<OfflineBanner updatedAt={entry.dataUpdatedAt} />}
    >
      <QueryState query={entry}>{(person) => <PersonPage person={person} />}</QueryState>
    </Screen>
  );
}
