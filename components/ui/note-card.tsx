import type { ReactNode } from 'react';

import { Card } from './card';
import { Text } from './text';

/** Someone's own words under a label. With no words it takes no room. */
export function NoteCard({ label, note }: { label: string; note: string | null }): ReactNode {
  if (!note) return null;
  return (
    <Card className="gap-1.5">
      <Text variant="overline" headingLevel={2}>
        {label}
      </Text>
      <Text selectable>{note}</Text>
    </Card>
  );
}
