import { employee, type Employee } from '@earlybell/domain/contract/shapes';
import { formatName } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { SearchPicker, usePickerSearch, type PickerProps } from '@/components/ui/search-picker';
import { useRoster } from '@/hooks/api/roster';

export const pickedSubstitute = employee
  .nullable()
  .pipe(z.object(employee.shape, 'Choose a substitute from the list.'));

export function SubstitutePicker(props: PickerProps<Employee>): ReactElement {
  const search = usePickerSearch();
  const matches = useRoster({ ...search.query, role: 'substitute', rosterStatus: 'active' });
  return (
    <SearchPicker
      {...props}
      placeholder="Name or employee ID"
      search={search}
      matches={matches}
      titleOf={formatName}
      subtitleOf={({ employeeId, registered }) =>
        `ID ${employeeId}${registered ? '' : ' · not registered'}`
      }
      noMatch="No active substitute has that name or ID."
    />
  );
}
