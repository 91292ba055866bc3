import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

export function Pulse({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return <Animated.View style={style}>{children}</Animated.View>;
}

export function PopIn({ children }: PropsWithChildren): ReactElement {
  const scale = useSharedValue(0.4);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 })), [scale]);
  return <Animated.View style={style}>{children}</Animated.View>;
}
