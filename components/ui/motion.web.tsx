// CSS animates off the main thread, and spares the page the download of Reanimated.
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

export function Pulse({ children }: PropsWithChildren): ReactElement {
  return <View className="web:motion-safe:animate-pulse">{children}</View>;
}

export function PopIn({ children }: PropsWithChildren): ReactElement {
  return <View className="web:motion-safe:animate-pop-in">{children}</View>;
}
