import type { School } from '@earlybell/domain/contract/shapes';
import { formatMiles } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SchoolMap } from './school-map';

type SchoolMapCardProps = { school: School; distanceMiles: number | null };

export function SchoolMapCard({ school, distanceMiles }: SchoolMapCardProps): ReactElement {
  const about = school.approximate ? 'About ' : '';
  const distance =
    distanceMiles === null
      ? undefined
      : `${about}${formatMiles(distanceMiles)} from your home base`;
  return (
    <Card padded={false}>
      <SchoolMap school={school} />
      <View className="px-gutter">
        <ListRow icon="location-outline" title={school.address} subtitle={distance} />
      </View>
    </Card>
  );
}
