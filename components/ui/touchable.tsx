import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { classNames } from '@/utils/class-names';
import { keyHandlers } from '@/utils/key-handlers';

type TouchableProps = Omit<PressableProps, 'onPress' | 'style'> & { onPress?: () => void };

/** The base of everything that can be pressed: a role, a thumb's height and pressed feedback. */
export function Touchable({ role = 'button', className, ...props }: TouchableProps): ReactElement {
  // react-native-web presses only buttons with the space bar.
  const needsSpaceKey = role !== 'button' && role !== 'link' && !props.disabled;
  return (
    <Pressable
      role={role}
      className={classNames('min-h-touch active:opacity-70', className)}
      {...(needsSpaceKey && keyHandlers({ ' ': props.onPress }))}
      {...props}
    />
  );
}
