import type { Employee } from '@earlybell/domain/contract/shapes';
import { formatName } from '@earlybell/domain/format';
import { formatPhone } from '@earlybell/domain/phone';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { useHasSidebar } from '@/components/ui/layout-context';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { formatRoleAndId, standingOf } from './standing';

export const RosterRow = memo(function RosterRow({ person }: { person: Employee }): ReactElement {
  const name = formatName(person);
  const wide = useHasSidebar();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="min-w-0 shrink grow basis-[8rem]">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" tone="secondary">
            {formatRoleAndId(person)}
          </Text>
        </View>
        {wide && (
          <>
            <Text variant="label" numberOfLines={1} className="w-1/3 shrink-0">
              {person.email}
            </Text>
            <Text variant="label" className="w-1/6 shrink-0">
              {person.phoneE164 && formatPhone(person.phoneE164)}
            </Text>
          </>
        )}
        <View className={wide ? 'w-36' : 'max-w-full'}>
          <Pill {...standingOf(person)} />
        </View>
      </View>
    </View>
  );
});
