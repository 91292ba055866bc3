import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { useContext, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { shadows, spacing, typeScale } from '@/constants/theme';
import { classNames } from '@/utils/class-names';
import { hapticTick } from '@/utils/haptics';

import { Icon, type NavigationIconName } from './icon';
import { useHasSidebar } from './layout-context';
import { Text } from './text';
import { Touchable } from './touchable';

export type TabItem = { name: string; label: string; icon: NavigationIconName };

// Five labels share 320 px, so they keep their size, as in the system's own tab bar.
const labelStyle = { fontSize: typeScale.micro.size, lineHeight: typeScale.micro.lineHeight };

type TabButtonProps = { tab: TabItem; selected: boolean; onPress: () => void };

function TabButton({ tab, selected, onPress }: TabButtonProps): ReactElement {
  const tone = selected ? 'tab' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={tab.label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      onPress={onPress}
      className={classNames(
        'min-w-touch grow items-center gap-0.5 rounded-card px-0.5 py-2',
        selected && 'bg-tab-tint',
      )}
    >
      <Icon name={selected ? tab.icon : `${tab.icon}-outline`} size={21} tone={tone} />
      <Text
        variant="micro"
        tone={tone}
        weight={selected ? 'bold' : 'medium'}
        allowFontScaling={false}
        style={labelStyle}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
}

type FloatingTabBarProps = BottomTabBarProps & { tabs: readonly TabItem[] };

function FloatingTabBar({
  tabs,
  state,
  navigation,
  insets,
}: FloatingTabBarProps): ReactElement | null {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const hasSidebar = useHasSidebar();
  const currentName = state.routes[state.index]?.name;

  function open(name: string): void {
    hapticTick();
    const target = state.routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== currentName && !event.defaultPrevented) navigation.navigate(name);
  }

  if (hasSidebar) return null;
  return (
    <View
      role="navigation"
      aria-label="Main"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      className="absolute bottom-0 w-full max-w-column self-center px-gutter"
      style={{ paddingBottom: Math.max(insets.bottom, spacing.gutter) }}
    >
      {/* Rows slide under the bar, and do not come out again below it. */}
      <View className="absolute inset-x-0 bottom-0 top-8 bg-sheet" />
      <View
        role="tablist"
        className="flex-row rounded-bar bg-card p-1.5"
        style={{ boxShadow: shadows.floating }}
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            selected={tab.name === currentName}
            onPress={() => open(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

export function FloatingTabs({ tabs }: { tabs: readonly TabItem[] }): ReactElement {
  return (
    <Tabs
      // A browser's Back retraces every step, and Android's leads to the first tab.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <FloatingTabBar {...bar} tabs={tabs} />}
    />
  );
}
