import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { classNames } from '@/utils/class-names';

import { Divider } from './divider';
import { Touchable } from './touchable';

type CardProps = {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  padded?: boolean;
  className?: string;
};

export function Card({
  children,
  onPress,
  accessibilityLabel,
  padded = true,
  className,
}: CardProps): ReactElement {
  const surface = classNames(
    'rounded-card border border-line bg-card',
    padded ? 'p-gutter' : 'overflow-hidden',
    className,
  );
  if (!onPress) {
    return (
      <View
        role={accessibilityLabel ? 'group' : undefined}
        aria-label={accessibilityLabel}
        className={surface}
      >
        {children}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={classNames(surface, 'hover:border-action-line')}
    >
      {children}
    </Touchable>
  );
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padded={false} className="px-gutter py-0.5">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
