import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxWidths, spacing } from '@/constants/theme';
import { useTextScale } from '@/hooks/device/use-text-scale';

import { ContentStyleContext, ListHeroContext, useHasSidebar } from './layout-context';
import { ScreenFrame } from './screen-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScrollArea } from './scroll-area';
import { Slot } from './slot';

// A shorter window, or one with larger text, cannot spare the room to keep the hero in view.
const HEIGHT_TO_PIN_HERO = 620;

type ScreenProps = ScreenHeaderProps & {
  banner?: ReactNode;
  footer?: ReactNode;
  /** False when the child is a list that scrolls and pads itself. */
  scroll?: boolean;
  /** Keeps a form to one column beside the sidebar, where a screen takes the full width. */
  narrow?: boolean;
  children: ReactNode;
};

export function Screen({
  hero,
  banner,
  footer,
  scroll = true,
  narrow = false,
  children,
  ...header
}: ScreenProps): ReactElement {
  const hasSidebar = useHasSidebar();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const room = useWindowDimensions().height / useTextScale();

  const pinsHero = hasSidebar || room >= HEIGHT_TO_PIN_HERO;
  const scrollingHero = !pinsHero && hero;
  const covered = hasSidebar ? insets.bottom : (tabBarHeight ?? insets.bottom);
  const column: ViewStyle = {
    width: '100%',
    maxWidth: hasSidebar && !narrow ? undefined : maxWidths.column,
    alignSelf: hasSidebar ? 'flex-start' : 'center',
    paddingHorizontal: hasSidebar ? spacing.desktop : spacing.gutter,
  };
  const content: ViewStyle = {
    ...column,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.gutter + (footer ? 0 : covered),
  };

  return (
    <ScreenFrame title={header.title}>
      <View className="shrink" style={column}>
        <ScreenHeader {...header} hero={pinsHero && hero} />
      </View>
      <View className="min-h-[55%] flex-1 overflow-hidden rounded-t-sheet bg-sheet">
        <View className="max-h-[35%]" style={column}>
          <ScrollArea alwaysBounceVertical={false}>
            <Slot space="above">{banner}</Slot>
          </ScrollArea>
        </View>
        {scroll ? (
          <ScrollArea contentContainerStyle={content}>
            <View className="gap-3">
              {scrollingHero}
              {children}
            </View>
          </ScrollArea>
        ) : (
          <ContentStyleContext value={content}>
            <ListHeroContext value={scrollingHero}>
              <View className="flex-1">{children}</View>
            </ListHeroContext>
          </ContentStyleContext>
        )}
        {footer ? (
          <View className="border-t border-line bg-card" style={{ paddingBottom: covered }}>
            <View className="gap-2 py-3" style={column}>
              {footer}
            </View>
          </View>
        ) : null}
      </View>
    </ScreenFrame>
  );
}
