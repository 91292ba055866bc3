import type { ImportKind } from '@earlybell/domain/contract/imports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, type Action } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useHasSidebar } from '@/components/ui/layout-context';

export function DirectoryActions({ kind, add }: { kind: ImportKind; add: Action }): ReactElement {
  const importFile = {
    label: 'Import a file',
    icon: 'cloud-upload-outline',
    onPress: () => router.push(`/dispatch/${kind}/import`),
  } as const;

  return useHasSidebar() ? (
    <>
      <Button compact variant="secondary" {...importFile} />
      <Button compact icon="add" {...add} />
    </>
  ) : (
    <>
      <IconButton {...importFile} />
      <IconButton icon="add" {...add} />
    </>
  );
}
