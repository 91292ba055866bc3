import type { CalendarDate } from '@earlybell/domain/calendar-date';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useClosePreview } from '@/hooks/api/payroll';
import { useDeviceToday } from '@/hooks/device/use-now';
import { ClosePeriodSheet } from './close-period-sheet';
import { PayTotalsRow } from './pay-totals-row';

export function ClosePeriodCard({ closedTo }: { closedTo?: CalendarDate }): ReactElement {
  const today = useDeviceToday();
  const [endDate, setEndDate] = useState(today);
  const [confirming, setConfirming] = useState(false);
  const preview = useClosePreview(endDate);

  function confirm(): void {
    // Another dispatcher may have approved more since this screen opened.
    void preview.refetch();
    setConfirming(true);
  }

  return (
    <Card className="gap-3">
      <Text variant="label">
        Makes a file of the approved hours that no closed period has paid, so that each is paid
        once.
      </Text>
      <DateField
        label="End date"
        value={endDate}
        minDate={closedTo}
        maxDate={today}
        onChange={setEndDate}
      />
      <QueryState query={preview} part>
        {(totals) =>
          totals.timesheets === 0 ? (
            <Text tone="secondary">Nothing is left to pay up to this day.</Text>
          ) : (
            <>
              <PayTotalsRow totals={totals} />
              <Button label="Close period" icon="lock-closed-outline" onPress={confirm} />
            </>
          )
        }
      </QueryState>
      {confirming && preview.data && (
        <ClosePeriodSheet
          endDate={endDate}
          preview={preview.data}
          onClose={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
