import type { ImportKind } from '@earlybell/domain/contract/imports';
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { useToast } from '@/components/ui/toast';
import { saveCsv } from '@/utils/save-file';
import { importGuides } from './import-guides';

export function ImportIntro({
  kind,
  onPick,
}: {
  kind: ImportKind;
  onPick: () => void;
}): ReactElement {
  const { facts, template } = importGuides[kind];
  const toast = useToast();
  const saveTemplate = (): Promise<void> =>
    saveCsv({ fileName: `${kind}-template.csv`, text: template }).catch(() =>
      toast.error('The template could not be saved.'),
    );

  return (
    <>
      <EmptyState
        icon="cloud-upload-outline"
        title="Start from a CSV or Excel file"
        message="You will see what it changes before anything is saved."
        action={{ label: 'Choose a file', onPress: onPick }}
      />
      <RowGroup>
        {facts.map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
        <ListRow icon="download-outline" title="Download a template" onPress={saveTemplate} />
      </RowGroup>
    </>
  );
}
