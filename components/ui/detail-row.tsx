import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { RowGroup } from './card';
import { Text } from './text';

export type Detail = { label: string; value: string; tone?: Tone };

function DetailRow({ label, value, tone }: Detail): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4 py-3">
      <Text variant="label">{label}</Text>
      <Text variant="strong" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

export function DetailList({ rows }: { rows: readonly Detail[] }): ReactElement {
  return (
    <RowGroup>
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </RowGroup>
  );
}
