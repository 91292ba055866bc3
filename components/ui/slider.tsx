import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { keyHandlers } from '@/utils/key-handlers';

import { IconButton } from './icon-button';

type SliderProps = {
  label: string;
  value: number;
  /** The value as a screen reader says it, such as "25 miles". */
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function Slider({ label, value, valueText, min, max, onChange }: SliderProps): ReactElement {
  const moveBy = (steps: number): void => onChange(Math.min(max, Math.max(min, value + steps)));
  const decrease = (): void => moveBy(-1);
  const increase = (): void => moveBy(1);

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={decrease}
      />
      {/* The library's slider takes no keys in a browser, so this view plays its role. */}
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveBy(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        className="flex-1 rounded-field"
        {...keyHandlers({
          ArrowLeft: decrease,
          ArrowDown: decrease,
          ArrowRight: increase,
          ArrowUp: increase,
          PageDown: () => moveBy(-10),
          PageUp: () => moveBy(10),
          Home: () => onChange(min),
          End: () => onChange(max),
        })}
      >
        <View aria-hidden>
          <NativeSlider
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={1}
            tapToSeek
            onValueChange={onChange}
            minimumTrackTintColor={colors.action.DEFAULT}
            maximumTrackTintColor={colors.line.strong}
            thumbTintColor={colors.action.DEFAULT}
            style={{ height: spacing.touch }}
          />
        </View>
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={increase}
      />
    </View>
  );
}
