import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './card';

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulse}>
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
    </Animated.View>
  );
}
