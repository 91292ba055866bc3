import type { DispatchSchool } from '@earlybell/domain/contract/schools';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DirectoryList } from '@/components/directory/directory-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { useSchools } from '@/hooks/api/schools';
import { useDebounced } from '@/hooks/use-debounced';
import { SchoolRow } from './school-row';

const tabs = [
  { value: 'inUse', label: 'In use' },
  { value: 'retired', label: 'Retired' },
] as const;

function NoSchools({ search, retired }: { search: string; retired: boolean }): ReactElement {
  if (search) {
    return (
      <EmptyState
        icon="search-outline"
        title="No schools match"
        message="Try another part of its name."
      />
    );
  }
  if (retired)
    return (
      <EmptyState
        icon="archive-outline"
        title="No retired schools"
        message="To retire a school, open it under In use."
      />
    );
  return (
    <EmptyState
      icon="school-outline"
      title="No schools yet"
      message="Add them one at a time, or import a district’s list as it is."
      action={{ label: 'Import schools', onPress: () => router.push('/dispatch/schools/import') }}
    />
  );
}

export function SchoolList({ onOpen }: { onOpen: (school: DispatchSchool) => void }): ReactElement {
  const [tab, setTab] = useState<'inUse' | 'retired'>('inUse');
  const [typed, setTyped] = useState('');
  const filter = { search: useDebounced(typed.trim()), retired: tab === 'retired' };
  const schools = useSchools(filter);

  return (
    <DirectoryList
      query={schools}
      search={<SearchField label="Search schools" value={typed} onChangeText={setTyped} />}
      tabs={<UnderlineTabs tabs={tabs} value={tab} onChange={setTab} />}
      empty={<NoSchools {...filter} />}
      renderRow={(school) => <SchoolRow school={school} />}
      onOpen={onOpen}
    />
  );
}
