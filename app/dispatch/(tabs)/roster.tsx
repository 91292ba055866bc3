import { useState, type ReactElement } from 'react';
import { DirectoryActions } from '@/components/directory/directory-actions';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { EmployeeSheet } from '@/components/roster/employee-sheet';
import { RosterCounts } from '@/components/roster/roster-counts';
import { RosterList } from '@/components/roster/roster-list';
import { Screen } from '@/components/ui/screen';

export default function RosterScreen(): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title="Roster"
      eyebrow="Who may register and work"
      actions={
        <DirectoryActions
          kind="roster"
          add={{ label: 'Add an employee', onPress: () => setAdding(true) }}
        />
      }
      hero={<RosterCounts />}
      banner={<OfflineBanner />}
      scroll={false}
    >
      <RosterList />
      {adding && <EmployeeSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
