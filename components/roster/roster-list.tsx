import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DirectoryList } from '@/components/directory/directory-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { useRoster } from '@/hooks/api/roster';
import { useDebounced } from '@/hooks/use-debounced';
import { RosterRow } from './roster-row';

const tabs = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'unregistered', label: 'Not registered' },
  { value: 'inactive', label: 'Inactive' },
] as const;

const views = {
  everyone: { filter: {}, nobody: 'Nobody is on the roster' },
  unregistered: {
    filter: { rosterStatus: 'active', registered: false },
    nobody: 'Everyone has registered',
  },
  inactive: { filter: { rosterStatus: 'inactive' }, nobody: 'Nobody is inactive' },
} as const;

export function RosterList(): ReactElement {
  const [tab, setTab] = useState<keyof typeof views>('everyone');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const roster = useRoster({ search, ...views[tab].filter });

  return (
    <DirectoryList
      query={roster}
      search={<SearchField label="Search name or ID" value={typed} onChangeText={setTyped} />}
      tabs={<UnderlineTabs tabs={tabs} value={tab} onChange={setTab} />}
      empty={
        search ? (
          <EmptyState
            icon="search-outline"
            title="Nobody matches that search"
            message="Try part of a name or of an employee ID."
          />
        ) : (
          <EmptyState icon="people-outline" title={views[tab].nobody} />
        )
      }
      renderRow={(person) => <RosterRow person={person} />}
      onOpen={(person) => router.push(`/dispatch/roster/${person.id}`)}
    />
  );
}
