import type { DispatchSchool } from '@earlybell/domain/contract/schools';
import { useState, type ReactElement } from 'react';
import { DirectoryActions } from '@/components/directory/directory-actions';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { SchoolList } from '@/components/schools/school-list';
import { SchoolSheet } from '@/components/schools/school-sheet';
import { useHasSidebar } from '@/components/ui/layout-context';
import { Screen } from '@/components/ui/screen';
import { useToast } from '@/components/ui/toast';

export default function SchoolsScreen(): ReactElement {
  const [sheet, setSheet] = useState<{ visible: boolean; school?: DispatchSchool }>({
    visible: false,
  });
  const hasSidebar = useHasSidebar();
  const toast = useToast();

  return (
    <Screen
      title="Schools"
      back={hasSidebar ? undefined : '/dispatch/more'}
      actions={
        <DirectoryActions
          kind="schools"
          add={{ label: 'Add a school', onPress: () => setSheet({ visible: true }) }}
        />
      }
      banner={<OfflineBanner />}
      scroll={false}
    >
      <SchoolList onOpen={(school) => setSheet({ visible: true, school })} />
      <SchoolSheet
        {...sheet}
        onClose={() => setSheet({ ...sheet, visible: false })}
        onSaved={({ name }) => toast.show(`${name} is saved.`)}
      />
    </Screen>
  );
}
