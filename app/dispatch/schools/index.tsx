import type { DispatchSchool } from '@earlybell/domain/contract/schools';
import { useState, type ReactElement } from 'react';
import { DirectoryActions } from '@/components/directory/directory-actions';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { SchoolList } from '@/components/schools/school-list';
import { SchoolSheet } from '@/components/schools/school-sheet';
import { Screen } from '@/components/ui/screen';
import { useToast } from '@/components/ui/toast';

export default function SchoolsScreen(): ReactElement {
  const [sheet, setSheet] = useState<{ school?: DispatchSchool }>();
  const toast = useToast();

  return (
    <Screen
      title="Schools"
      back="/dispatch/more"
      actions={
        <DirectoryActions
          kind="schools"
          add={{ label: 'Add a school', onPress: () => setSheet({}) }}
        />
      }
      banner={<OfflineBanner />}
      scroll={false}
    >
      <SchoolList onOpen={(school) => setSheet({ school })} />
      {sheet && (
        <SchoolSheet
          {...sheet}
          onClose={() => setSheet(undefined)}
          onSaved={({ name }) => toast.show(`${name} is saved.`)}
        />
      )}
    </Screen>
  );
}
