import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

type SlotProps = { space?: 'above' | 'below'; children: ReactNode };

/** Keeps a gap beside its children, by an empty sibling, so it takes no room if they draw nothing. */
export function Slot({ space, children }: SlotProps): ReactElement {
  return (
    <View className="gap-3">
      {space === 'above' && <View />}
      {children}
      {space === 'below' && <View />}
    </View>
  );
}
