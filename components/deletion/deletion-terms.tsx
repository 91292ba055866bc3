import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

export function DeletionTerms(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="trash-outline"
        title="Erased"
        subtitle="Email, phone number, password, home base, preferences, unavailable dates, alert history and punch locations."
      />
      <ListRow
        icon="archive-outline"
        title="Kept"
        subtitle="Employee ID, name and hours worked, because employers must keep payroll records for three years."
      />
    </RowGroup>
  );
}
