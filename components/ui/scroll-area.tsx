import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** A scroll view that a keyboard can reach, but only while it has something to scroll. */
export function ScrollArea(props: ScrollViewProps): ReactElement {
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' && contentHeight > height ? 0 : undefined}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
      {...props}
    />
  );
}
