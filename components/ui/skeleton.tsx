import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Pulse } from './motion';

export function Skeleton({ rows }: { rows: number }): ReactElement {
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label="Loading" className="gap-3">
        {Array.from({ length: rows }, (_, row) => (
          <Card key={row} className="flex-row items-center gap-3">
            <View className="h-14 w-[50px] rounded-field bg-line" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/4 rounded-full bg-line" />
              <View className="h-2.5 w-2/5 rounded-full bg-line" />
              <View className="h-2.5 w-3/5 rounded-full bg-line" />
            </View>
          </Card>
        ))}
      </View>
    </Pulse>
  );
}
