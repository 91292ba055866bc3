// The roster and the schools share this list: cards on a phone, and a table beside the sidebar.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { useHasSidebar } from '@/components/ui/layout-context';
import { PagedList } from '@/components/ui/paged-list';
import { Touchable } from '@/components/ui/touchable';
import type { PagedQuery } from '@/hooks/api/route-hooks';

type DirectoryListProps<Item> = {
  query: PagedQuery<Item>;
  search: ReactNode;
  tabs: ReactNode;
  empty: ReactNode;
  renderRow: (item: Item) => ReactNode;
  onOpen: (item: Item) => void;
};

export function DirectoryList<Item extends { id: string }>({
  query,
  search,
  tabs,
  empty,
  renderRow,
  onOpen,
}: DirectoryListProps<Item>): ReactElement {
  const list = { query, items: query.items, keyOf: (item: Item) => item.id, empty };

  if (!useHasSidebar()) {
    return (
      <PagedList
        {...list}
        header={
          <>
            {tabs}
            {search}
          </>
        }
        renderItem={(item) => <Card onPress={() => onOpen(item)}>{renderRow(item)}</Card>}
      />
    );
  }
  return (
    <Card padded={false} className="mx-desktop mb-desktop mt-gutter flex-1">
      <View className="flex-row items-center gap-6 p-gutter">
        <View className="flex-1">{search}</View>
        <View className="w-96">{tabs}</View>
      </View>
      <Divider />
      <PagedList
        {...list}
        variant="rows"
        renderItem={(item) => (
          <Touchable
            className="justify-center px-gutter py-2 hover:bg-info-tint"
            onPress={() => onOpen(item)}
          >
            {renderRow(item)}
          </Touchable>
        )}
      />
    </Card>
  );
}
