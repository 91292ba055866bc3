import type { ReactElement, ReactNode } from 'react';

import { Text } from './text';

export function SectionLabel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="overline" headingLevel={2}>
      {children}
    </Text>
  );
}
