import type { ReactElement } from 'react';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { ClosePeriodCard } from '@/components/payroll/close-period-card';
import { ExportCard } from '@/components/payroll/export-card';
import { PayPeriodCard } from '@/components/payroll/pay-period-card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { usePayPeriods } from '@/hooks/api/payroll';
import { usePeriod } from '@/hooks/use-period';

export default function PayrollScreen(): ReactElement {
  const [period, setPeriod] = usePeriod();
  const closed = usePayPeriods();

  return (
    <Screen
      narrow
      back="/dispatch/timesheets"
      eyebrow="Approved hours only"
      title="Payroll"
      banner={<OfflineBanner updatedAt={closed.dataUpdatedAt} />}
      scroll={false}
    >
      <PagedList
        query={closed}
        items={closed.items}
        keyOf={({ id }) => id}
        renderItem={(payPeriod) => <PayPeriodCard payPeriod={payPeriod} />}
        header={
          <>
            <SectionLabel>Export</SectionLabel>
            <ExportCard period={period} onChange={setPeriod} />
            <SectionLabel>Close a pay period</SectionLabel>
            <ClosePeriodCard closedTo={closed.items[0]?.endDate} />
            <SectionLabel>Closed periods</SectionLabel>
          </>
        }
        empty={
          <EmptyState
            icon="lock-closed-outline"
            title="No closed periods yet"
            message="Close one above, and its file stays here."
          />
        }
      />
    </Screen>
  );
}
