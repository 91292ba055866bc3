import type { RowProblem } from '@earlybell/domain/contract/imports';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';

const FIRST_ROWS = 3;
const MORE_ROWS = 50;

export function ProblemList({ problems }: { problems: RowProblem[] }): ReactNode {
  const [wanted, setWanted] = useState(FIRST_ROWS);
  if (problems.length === 0) return null;
  // One last row takes no more room than the button that would show it.
  const shown = problems.length === wanted + 1 ? problems.length : wanted;
  const more = Math.min(problems.length - shown, MORE_ROWS);

  return (
    <>
      <SectionLabel>Rows left out</SectionLabel>
      <RowGroup>
        {problems.slice(0, shown).map(({ row, message }) => (
          <ListRow
            key={row}
            danger
            icon="alert-circle-outline"
            title={`Row ${row}`}
            subtitle={message}
          />
        ))}
        {more > 0 && (
          <Button
            variant="link"
            label={`Show ${more} more`}
            onPress={() => setWanted(shown + more)}
          />
        )}
      </RowGroup>
    </>
  );
}
