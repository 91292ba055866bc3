import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { classNames } from '@/utils/class-names';

import { OnNavyContext } from './layout-context';
import { Text } from './text';

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactElement {
  const onNavy = useContext(OnNavyContext);
  return (
    <View
      aria-hidden
      className={classNames(
        'min-h-touch min-w-touch items-center justify-center rounded-full p-1',
        onNavy ? 'bg-white/15' : 'bg-action-tint',
      )}
    >
      <Text
        weight="bold"
        tone={onNavy ? 'inverse' : 'info'}
        maxFontSizeMultiplier={1.2}
        className="web:text-[length:min(0.9375rem,18px)]"
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
