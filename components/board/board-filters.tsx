import {
  attentionKinds,
  type Attention,
  type BoardQuery,
  type DaySummary,
} from '@earlybell/domain/contract/board';
import { jobStatuses } from '@earlybell/domain/contract/shapes';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import { statusLooks } from './job-standing';

export type BoardFilter = Pick<BoardQuery, 'status' | 'attention'>;

const attentionLabels: Record<Attention, string> = {
  not_arrived: 'Not arrived',
  starting_soon: 'Starting soon',
};

export function labelOf({ status, attention }: BoardFilter): string {
  if (attention) return attentionLabels[attention];
  return status ? statusLooks[status].label : 'All';
}

type BoardFiltersProps = {
  summary?: DaySummary;
  search: string;
  onSearch: (search: string) => void;
  filter: BoardFilter;
  onFilter: (filter: BoardFilter) => void;
};

export function BoardFilters({
  summary,
  search,
  onSearch,
  filter,
  onFilter,
}: BoardFiltersProps): ReactElement {
  const choices: BoardFilter[] = [
    {},
    ...attentionKinds
      .filter((kind) => kind === filter.attention || summary?.attention[kind].count)
      .map((attention) => ({ attention })),
    ...jobStatuses.map((status) => ({ status })),
  ];
  return (
    <View className="flex-row flex-wrap items-center gap-2.5">
      <SearchField
        label="Search school or substitute"
        value={search}
        placeholder="School or substitute"
        onChangeText={onSearch}
        className="shrink grow basis-[14rem]"
      />
      <ScrollView
        horizontal
        className="max-w-full grow-0"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label="Show" className="flex-row gap-2">
          {choices.map((choice) => (
            <Chip
              key={labelOf(choice)}
              role="radio"
              label={labelOf(choice)}
              selected={labelOf(choice) === labelOf(filter)}
              onPress={() => onFilter(choice)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
