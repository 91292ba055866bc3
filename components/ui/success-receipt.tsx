import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/device/use-announcement';
import { hapticSuccess } from '@/utils/haptics';

import { DetailList, type Detail } from './detail-row';
import { Icon } from './icon';
import { PopIn } from './motion';
import { Text } from './text';

function SuccessDisc(): ReactElement {
  useEffect(() => hapticSuccess(), []);
  return (
    <PopIn>
      <View className="rounded-full bg-success-line/60 p-4">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-success">
          <Icon name="checkmark" size={44} tone="inverse" />
        </View>
      </View>
    </PopIn>
  );
}

type SuccessReceiptProps = {
  title: string;
  message?: string;
  rows?: readonly Detail[];
  children?: ReactNode;
};

export function SuccessReceipt({
  title,
  message,
  rows,
  children,
}: SuccessReceiptProps): ReactElement {
  useAnnouncement(title);
  return (
    <View className="gap-3">
      <View role="status" className="items-center gap-1.5 pb-3 pt-10">
        <SuccessDisc />
        <Text variant="display" headingLevel={2} className="mt-3 text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="label" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {rows && <DetailList rows={rows} />}
      {children}
    </View>
  );
}
