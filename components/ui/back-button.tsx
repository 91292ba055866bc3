import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from './icon-button';

/** `fallback` is where Back leads from a screen that was opened by a link or a reload. */
export function BackButton({ fallback }: { fallback: Href }): ReactElement {
  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      onPress={() => (router.canGoBack() ? router.back() : router.replace(fallback))}
    />
  );
}
