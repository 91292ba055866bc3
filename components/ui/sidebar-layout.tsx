import { Link, usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWideLayout } from '@/hooks/device/use-wide-layout';
import { classNames } from '@/utils/class-names';

import { Wordmark } from './brand-mark';
import { Icon, type NavigationIconName } from './icon';
import { ListedInSidebarContext, SidebarContext } from './layout-context';
import { Text } from './text';
import { Touchable } from './touchable';

export type SidebarItem = {
  href: string;
  label: string;
  icon: NavigationIconName;
  badge?: number;
  dismissTo?: boolean;
};

function SidebarLink({ item, current }: { item: SidebarItem; current: boolean }): ReactElement {
  const tone = current ? 'inverse' : 'onNavy';
  return (
    <Link href={item.href} dismissTo={item.dismissTo} asChild>
      <Touchable
        role="link"
        aria-current={current ? 'page' : undefined}
        className={classNames(
          'flex-row items-center gap-2.5 rounded-field px-3 py-2',
          current ? 'bg-hero' : 'hover:bg-white/10',
        )}
      >
        <Icon name={current ? item.icon : `${item.icon}-outline`} tone={tone} />
        <Text variant={current ? 'strong' : 'body'} tone={tone} className="flex-1">
          {item.label}
        </Text>
        {item.badge ? (
          <Text variant="caption" weight="bold" tone="inverse">
            {item.badge}
          </Text>
        ) : null}
      </Touchable>
    </Link>
  );
}

function Sidebar({ items }: { items: readonly SidebarItem[] }): ReactElement {
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const [closest] = items
    .filter(({ href }) => `${pathname}/`.startsWith(`${href}/`))
    .sort((a, b) => b.href.length - a.href.length);

  return (
    <View
      role="navigation"
      aria-label="Main"
      className="w-[14.5rem]"
      style={{ paddingTop: insets.top }}
    >
      <View className="px-5 py-desktop">
        <Wordmark />
      </View>
      <ScrollView contentContainerClassName="gap-1 px-gutter py-0.5">
        {items.map((item) => (
          <SidebarLink key={item.href} item={item} current={item === closest} />
        ))}
      </ScrollView>
    </View>
  );
}

type SidebarLayoutProps = { items: readonly SidebarItem[]; children: ReactNode };

/** The children keep their place in the tree at every width, so resizing loses nothing typed. */
export function SidebarLayout({ items, children }: SidebarLayoutProps): ReactElement {
  const wide = useWideLayout();
  const pathname = usePathname();
  const listed = wide && items.some(({ href }) => href === pathname);
  return (
    <SidebarContext value={wide}>
      <View className="flex-1 flex-row bg-navy">
        {wide && <Sidebar items={items} />}
        <View className={classNames('flex-1 overflow-hidden', wide && 'rounded-l-sheet')}>
          <ListedInSidebarContext value={listed}>{children}</ListedInSidebarContext>
        </View>
      </View>
    </SidebarContext>
  );
}
