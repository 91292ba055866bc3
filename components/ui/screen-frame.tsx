import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { classNames } from '@/utils/class-names';

import { useHasSidebar } from './layout-context';

type ScreenFrameProps = { title: string; children: ReactNode };

/** What every screen shares: its ground, the window's title, and room for the keyboard. */
export function ScreenFrame({ title, children }: ScreenFrameProps): ReactElement {
  const focused = useIsFocused();
  const hasSidebar = useHasSidebar();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (focused && Platform.OS === 'web') document.title = `${title} · Earlybell`;
  }, [focused, title]);

  return (
    <View
      role="main"
      aria-hidden={!focused}
      // Covered screens stay mounted, and in a browser the Tab key would still reach them.
      className={classNames(
        'flex-1',
        hasSidebar ? 'bg-sheet' : 'bg-navy',
        !focused && 'web:invisible',
      )}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {focused && <StatusBar style={hasSidebar ? 'dark' : 'light'} />}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
