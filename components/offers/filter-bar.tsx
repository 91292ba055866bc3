import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { usePreferences } from '@/hooks/api/preferences';
import { formatFilters } from '@/utils/offer-text';

export function FilterBar(): ReactElement {
  const { data: preferences } = usePreferences();
  const filters = preferences && formatFilters(preferences);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Chip
        selected
        icon="options-outline"
        label={filters ?? 'Filters'}
        accessibilityLabel={filters && `Filters: ${filters}`}
        onPress={() => router.navigate('/preferences')}
      />
      <Text variant="caption">Nearest first</Text>
    </View>
  );
}
