import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { SchoolDay } from '@earlybell/domain/contract/board';
import { formatCount } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { SearchPicker, usePickerSearch } from '@/components/ui/search-picker';
import { useSchoolsWithJobs } from '@/hooks/api/board';

type SchoolChoicesProps = {
  date: CalendarDate;
  chosen: SchoolDay[];
  onChange: (chosen: SchoolDay[]) => void;
};

export function SchoolChoices({ date, chosen, onChange }: SchoolChoicesProps): ReactElement {
  const search = usePickerSearch();
  const matches = useSchoolsWithJobs(date, search.query.search);
  const others = matches.items.filter(({ id }) => !chosen.some((school) => school.id === id));
  return (
    <>
      <SearchPicker
        label="Add a closed school"
        placeholder="Search schools"
        autoFocus
        search={search}
        matches={{ ...matches, items: others.slice(0, search.query.limit) }}
        titleOf={(school) => school.name}
        subtitleOf={(school) => `${formatCount(school.jobCount, 'job')} · ${school.address}`}
        noMatch="No other school with jobs that day matches."
        value={null}
        onChange={(school) => {
          search.setTyped('');
          if (school) onChange([...chosen, school]);
        }}
      />
      {chosen.length > 0 && (
        <ChipGroup label="Closed schools">
          {chosen.map((school) => (
            <Chip
              key={school.id}
              selected
              icon="close"
              label={school.name}
              accessibilityLabel={`Remove ${school.name}`}
              onPress={() => onChange(chosen.filter((other) => other !== school))}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
