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
  everyone: {
    filter: {},
    empty: { title: 'Nobody is on the roster', message: 'Add an employee, or import a file.' },
  },
  unregistered: {
    filter: { rosterStatus: 'active', registered: false },
    empty: {
      title: 'Everyone has registered',
      message: 'People that you add wait here until they do.',
    },
  },
  inactive: {
    filter: { rosterStatus: 'inactive' },
    empty: {
      title: 'Nobody is inactive',
      message: 'To deactivate someone, open them under Everyone.',
    },
  },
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
            title="No employees match"
            message="Try part of a name or of an employee ID."
          />
        ) : (
          <EmptyState icon="people-outline" {...views[tab].empty} />
        )
      }
      renderRow={(person) => <RosterRow person={person} />}
      onOpen={(person) => router.push(`/dispatch/roster/${person.id}`)}
    />
  );
}
