import type { DispatchJob } from '@earlybell/domain/contract/shapes';
import { formatClass, formatName } from '@earlybell/domain/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { DetailList } from '@/components/ui/detail-row';
import { QueryState } from '@/components/ui/query-state';
import { SuccessReceipt } from '@/components/ui/success-receipt';
import { useJobRecord } from '@/hooks/api/board';
import { formatDates } from '@/utils/format-dates';
import { formatJobTimes } from '@/utils/job-text';

type PostedReceiptProps = { job: DispatchJob; onNext: () => void };

/** Shows what the server holds, which after a lost reply is what the first Publish sent. */
export function PostedReceipt({ job, onNext }: PostedReceiptProps): ReactElement {
  const record = useJobRecord(job.id);
  return (
    <SuccessReceipt
      title="Published"
      message={
        job.acceptedBy
          ? `Assigned to ${formatName(job.acceptedBy)}, with no alerts.`
          : 'Alerts are going out to the substitutes who match.'
      }
    >
      <QueryState query={record} part>
        {({ days }) => (
          <DetailList
            rows={[
              { label: 'School', value: job.school.name },
              { label: 'Class', value: formatClass(job) },
              { label: 'Date', value: formatDates(days.map((day) => day.date)) },
              { label: 'Time', value: formatJobTimes(job) },
            ]}
          />
        )}
      </QueryState>
      <Button label="Post another" onPress={onNext} />
      <Button
        label="View job"
        variant="secondary"
        onPress={() => router.push(`/dispatch/jobs/${job.id}`)}
      />
    </SuccessReceipt>
  );
}
