import type { ReactElement, ReactNode } from 'react';

import { Text } from './text';

/** Sits nearer the card that it names than the one above. */
export function SectionLabel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="overline" headingLevel={2} className="-mb-1 mt-1.5 px-0.5">
      {children}
    </Text>
  );
}
