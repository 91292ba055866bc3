import type { ComponentProps, ReactElement } from 'react';

import { Button, type Action } from './button';
import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { useHasSidebar } from './layout-context';

type HeaderButtonProps = Action &
  Pick<ComponentProps<typeof Button>, 'variant'> & { icon: IconName };

/** An icon in a phone's header, and its words too beside the sidebar. */
export function HeaderButton({ variant, ...action }: HeaderButtonProps): ReactElement {
  return useHasSidebar() ? (
    <Button compact variant={variant} {...action} />
  ) : (
    <IconButton {...action} />
  );
}
