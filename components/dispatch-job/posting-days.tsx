import type { JobRecord } from '@earlybell/domain/contract/board';
import { formatDate, formatName } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { statusLooks } from '@/components/board/job-standing';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { SectionLabel } from '@/components/ui/section-label';

const DAYS_SHOWN = 5;

type PostingDaysProps = { job: JobRecord; onOpenJob: (jobId: string) => void };

export function PostingDays({ job, onOpenJob }: PostingDaysProps): ReactElement {
  const [showingAll, setShowingAll] = useState(false);
  const { days } = job;
  const position = days.findIndex((day) => day.id === job.id);
  const from = Math.max(0, Math.min(position, days.length - DAYS_SHOWN));
  const shown = showingAll ? days : days.slice(from, from + DAYS_SHOWN);
  return (
    <>
      <SectionLabel>{`Day ${position + 1} of ${days.length}`}</SectionLabel>
      <RowGroup>
        {shown.map(({ id, date, status, holder }) => (
          <ListRow
            key={id}
            icon={id === job.id ? 'radio-button-on' : 'radio-button-off'}
            title={formatDate(date)}
            subtitle={holder ? formatName(holder) : undefined}
            trailing={<Pill {...statusLooks[status]} />}
            chevron={false}
            onPress={id === job.id ? undefined : () => onOpenJob(id)}
          />
        ))}
        {shown.length < days.length && (
          <Button
            variant="link"
            label={`Show all ${days.length} days`}
            onPress={() => setShowingAll(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
