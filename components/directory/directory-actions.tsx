import type { ImportKind } from '@earlybell/domain/contract/imports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Action } from '@/components/ui/button';
import { HeaderButton } from '@/components/ui/header-button';

export function DirectoryActions({ kind, add }: { kind: ImportKind; add: Action }): ReactElement {
  return (
    <>
      <HeaderButton
        variant="secondary"
        icon="cloud-upload-outline"
        label="Import a file"
        onPress={() => router.push(`/dispatch/${kind}/import`)}
      />
      <HeaderButton icon="add" {...add} />
    </>
  );
}
