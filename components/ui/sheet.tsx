import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useWideLayout } from '@/hooks/device/use-wide-layout';
import { classNames } from '@/utils/class-names';

import { IconButton } from './icon-button';
import { OnNavyContext } from './layout-context';
import { Overlay } from './overlay';
import { ScrollArea } from './scroll-area';
import { Text } from './text';

type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({ visible, title, onClose, footer, children }: SheetProps): ReactElement {
  const wide = useWideLayout();
  const insets = useSafeAreaInsets();

  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <OnNavyContext value={false}>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ink/50">
          <View
            className={classNames(
              'flex-1 items-center',
              wide ? 'justify-center pb-desktop' : 'justify-end',
            )}
            style={{ paddingTop: insets.top + spacing.desktop }}
          >
            {/* Not a Pressable, so that the backdrop never takes keyboard focus. */}
            <View
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => onClose()}
            />
            <View
              onAccessibilityEscape={onClose}
              className={classNames(
                'w-full shrink bg-card',
                wide ? 'max-w-dialog rounded-sheet' : 'max-w-column rounded-t-sheet',
              )}
              style={{ paddingBottom: wide ? 0 : insets.bottom }}
            >
              <View className="flex-row items-start gap-2 pl-5 pr-2.5 pt-3">
                <Text variant="headline" headingLevel={2} className="min-w-0 flex-1 py-2.5">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
              </View>
              <ScrollArea>
                <View className={classNames('gap-3 px-5 pt-1', footer ? 'pb-2' : 'pb-5')}>
                  {children}
                </View>
              </ScrollArea>
              {footer ? <View className="gap-2.5 px-5 pb-5 pt-3">{footer}</View> : null}
            </View>
          </View>
        </KeyboardAvoidingView>
      </OnNavyContext>
    </Overlay>
  );
}
