import type { DispatchSchool } from '@earlybell/domain/contract/schools';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useHasSidebar } from '@/components/ui/layout-context';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';

export function SchoolRow({ school }: { school: DispatchSchool }): ReactElement {
  const wide = useHasSidebar();
  const column = wide ? 'w-1/3' : undefined;
  return (
    <View className="flex-row items-center gap-3">
      <Icon name="school-outline" tone={school.retired ? 'muted' : 'action'} />
      <View className={wide ? 'flex-1 flex-row items-center gap-3' : 'flex-1 gap-1'}>
        <Text variant="strong" className={column}>
          {school.name}
        </Text>
        <Text variant="label" className={column}>
          {school.address}
        </Text>
        {school.approximate && <Pill label="Approximate location" tone="warning" />}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </View>
  );
}
