import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/hooks/device/use-text-scale';
import { classNames } from '@/utils/class-names';

import { BackButton } from './back-button';
import { OnNavyContext, useHasSidebar } from './layout-context';
import { ScrollArea } from './scroll-area';
import { Slot } from './slot';
import { Text } from './text';

// Past this, a one-word title in the largest type would break in two on a small phone.
const LARGE_TEXT_SCALE = 1.5;

export type ScreenHeaderProps = {
  title: string;
  eyebrow?: string;
  /** Shows Back, which leads here when there is no history. */
  back?: Href;
  actions?: ReactNode;
  hero?: ReactNode;
};

export function ScreenHeader({
  title,
  eyebrow,
  back,
  actions,
  hero,
}: ScreenHeaderProps): ReactElement {
  const onNavy = !useHasSidebar();
  const usualVariant = back ? 'headline' : 'title';
  const navyTitleVariant = useTextScale() > LARGE_TEXT_SCALE ? 'heading' : usualVariant;

  return (
    <OnNavyContext value={onNavy}>
      <View className={classNames('shrink', onNavy ? 'py-4' : 'pt-desktop')}>
        <View className="min-h-touch flex-row flex-wrap content-center items-center gap-2.5">
          {back ? <BackButton fallback={back} /> : null}
          <View className="shrink grow basis-[7rem]">
            {eyebrow ? (
              <Text variant="label" tone={onNavy ? 'onNavy' : 'secondary'}>
                {eyebrow}
              </Text>
            ) : null}
            <Text
              variant={onNavy ? navyTitleVariant : 'display'}
              tone={onNavy ? 'inverse' : 'default'}
              weight="bold"
              headingLevel={1}
            >
              {title}
            </Text>
          </View>
          {actions ? (
            <View className={classNames('flex-row items-center', onNavy ? 'gap-1.5' : 'gap-2.5')}>
              {actions}
            </View>
          ) : null}
        </View>
        {/* The hero gives way when a long name or the keyboard leaves the page too little room. */}
        <ScrollArea alwaysBounceVertical={false} className="rounded-b-card">
          <Slot space="above">{hero}</Slot>
        </ScrollArea>
      </View>
    </OnNavyContext>
  );
}
