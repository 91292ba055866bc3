import type { CalendarDate } from '@earlybell/domain/calendar-date';
import { formatDate } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/ui/chip';

type DayScopeProps = {
  date: CalendarDate;
  severalLabel: string;
  several: boolean;
  onChange: (several: boolean) => void;
};

/** Chooses between one day of a posting and several. */
export function DayScope({ date, severalLabel, several, onChange }: DayScopeProps): ReactElement {
  return (
    <ChipGroup label="Days" role="radiogroup">
      <Chip
        role="radio"
        label={`Only ${formatDate(date)}`}
        selected={!several}
        onPress={() => onChange(false)}
      />
      <Chip role="radio" label={severalLabel} selected={several} onPress={() => onChange(true)} />
    </ChipGroup>
  );
}
