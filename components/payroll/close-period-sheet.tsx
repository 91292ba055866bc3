import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { ClosePreview } from '@earlybell/domain/contract/payroll';
import { formatCount, formatDate } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useClosePayPeriod } from '@/hooks/api/payroll';
import { hapticSuccess } from '@/utils/haptics';
import { newId } from '@/utils/new-id';
import { PayPeriodCard } from './pay-period-card';
import { PayTotalsRow } from './pay-totals-row';

type ClosePeriodSheetProps = { endDate: CalendarDate; preview: ClosePreview; onClose: () => void };

/** Asks first, then hands over the closed period's file. */
export function ClosePeriodSheet({
  endDate,
  preview,
  onClose,
}: ClosePeriodSheetProps): ReactElement {
  // Made here, so that a second try after a lost reply finds the same period.
  const [id] = useState(newId);
  const closing = useClosePayPeriod();
  const { pending } = preview;

  if (closing.data) {
    return (
      <Sheet
        visible
        title="Period closed"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Banner
          tone="success"
          message="Send its file to payroll. You can download it again at any time, unchanged."
        />
        <PayPeriodCard payPeriod={closing.data} />
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      title={`Close payroll up to ${formatDate(endDate)}?`}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Close period"
            busy={closing.isPending}
            onPress={() => closing.mutate({ body: { id, endDate } }, { onSuccess: hapticSuccess })}
          />
          <Button
            label="Not now"
            variant="secondary"
            disabled={closing.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <Text tone="secondary">
        This cannot be undone. Hours that are approved or corrected later go into the next period as
        adjustments.
      </Text>
      <PayTotalsRow totals={preview} />
      {pending > 0 && (
        <Banner
          tone="warning"
          message={`This leaves out ${formatCount(pending, 'pending timesheet')}.`}
        />
      )}
      {closing.error && <Banner tone="danger" message={closing.error.message} />}
    </Sheet>
  );
}
