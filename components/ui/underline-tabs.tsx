import type { ReactElement } from 'react';
import { View } from 'react-native';

import { classNames } from '@/utils/class-names';

import { Text } from './text';
import { Touchable } from './touchable';

type UnderlineTabsProps<Value> = {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap border-b border-line">
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            className={classNames(
              '-mb-px min-w-[5.25rem] max-w-full grow items-center justify-center border-b-2 px-1',
              selected ? 'border-action' : 'border-transparent',
            )}
          >
            <Text
              className="text-center"
              tone={selected ? 'info' : 'muted'}
              weight={selected ? 'semibold' : 'medium'}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
