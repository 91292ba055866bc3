import { addDays, type CalendarDate } from '@earlybell/domain/calendar-date';
import { formatDate } from '@earlybell/domain/format';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { DateSheet } from '@/components/ui/date-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useHasSidebar } from '@/components/ui/layout-context';

type DayControlsProps = { date: CalendarDate; onChange: (date: CalendarDate) => void };

export function DayControls({ date, onChange }: DayControlsProps): ReactElement {
  const wide = useHasSidebar();
  const [picking, setPicking] = useState(false);
  const pick = { icon: 'calendar-outline', onPress: () => setPicking(true) } as const;
  const shown = formatDate(date, 'monthDay');
  return (
    <>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      {wide ? (
        <Button
          {...pick}
          label={shown}
          accessibilityLabel={`${shown}, pick a day`}
          variant="secondary"
          compact
        />
      ) : (
        <IconButton {...pick} label="Pick a day" />
      )}
      <IconButton
        icon="chevron-forward"
        label="Next day"
        onPress={() => onChange(addDays(date, 1))}
      />
      {wide && (
        <Button
          label="Post Job"
          icon="add"
          compact
          onPress={() => router.navigate('/dispatch/post-job')}
        />
      )}
      <DateSheet
        title="Pick a day"
        visible={picking}
        value={date}
        onChange={onChange}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
