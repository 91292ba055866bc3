import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWideLayout } from '@/hooks/device/use-wide-layout';
import { classNames } from '@/utils/class-names';

import { BackButton } from './back-button';
import { BrandMark, Wordmark } from './brand-mark';
import { OnNavyContext } from './layout-context';
import { ScreenFrame } from './screen-frame';
import { ScrollArea } from './scroll-area';
import { Text } from './text';

function FullBrand(): ReactElement {
  return (
    <View className="flex-1 items-center gap-2 py-6">
      <BrandMark size={76} />
      <Text variant="display" tone="inverse" className="mt-3">
        Earlybell
      </Text>
      <Text tone="onNavy" className="text-center">
        Your next classroom, before the bell.
      </Text>
    </View>
  );
}

type AuthScreenProps = {
  title: string;
  subtitle?: string;
  /** Shrinks the brand to one line, to leave room for a long form. */
  compact?: boolean;
  /** Shows Back beside the compact brand; it leads here when there is no history. */
  back?: Href;
  children: ReactNode;
};

export function AuthScreen({
  title,
  subtitle,
  compact,
  back,
  children,
}: AuthScreenProps): ReactElement {
  const wide = useWideLayout();
  const insets = useSafeAreaInsets();
  const fullBrand = !compact && !back;

  return (
    <ScreenFrame title={title}>
      <ScrollArea bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View
          className={classNames(
            'w-full grow',
            wide && 'max-w-dialog justify-center self-center pb-12',
          )}
        >
          <View
            className={classNames(
              'flex-row items-center gap-3 px-5 py-4',
              fullBrand && !wide && 'grow-[3]',
            )}
          >
            <OnNavyContext value>{back ? <BackButton fallback={back} /> : null}</OnNavyContext>
            {fullBrand ? <FullBrand /> : <Wordmark />}
          </View>
          <View
            className={classNames('bg-card', wide ? 'rounded-sheet' : 'grow rounded-t-sheet')}
            style={{ paddingBottom: wide ? 0 : insets.bottom }}
          >
            {/* A browser’s password manager looks for a form. */}
            <View role="form" className="w-full max-w-dialog gap-gutter self-center px-6 py-7">
              <View className="gap-1">
                <Text variant="title">{title}</Text>
                {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
              </View>
              {children}
            </View>
          </View>
        </View>
      </ScrollArea>
    </ScreenFrame>
  );
}
