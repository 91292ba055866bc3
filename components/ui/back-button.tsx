import { router, type Href } from 'expo-router';
import { useContext, type ReactElement } from 'react';

import { IconButton } from './icon-button';
import { ListedInSidebarContext } from './layout-context';

/** `fallback` is where Back leads from a screen that was opened by a link or a reload. */
export function BackButton({ fallback }: { fallback: Href }): ReactElement | null {
  if (useContext(ListedInSidebarContext)) return null;
  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      onPress={() => (router.canGoBack() ? router.back() : router.replace(fallback))}
    />
  );
}
