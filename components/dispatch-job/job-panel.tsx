import { formatDate } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BoardCard } from '@/components/board/board-card';
import { QueryState } from '@/components/ui/query-state';
import { ScrollArea } from '@/components/ui/scroll-area';
import { SectionLabel } from '@/components/ui/section-label';
import { useJobRecord } from '@/hooks/api/board';
import { JobSections } from './job-sections';

type JobPanelProps = { jobId: string; onOpenJob: (jobId: string) => void };

/** A job's page, beside the board's table. */
export function JobPanel({ jobId, onOpenJob }: JobPanelProps): ReactElement {
  const record = useJobRecord(jobId);
  return (
    <View role="region" aria-label="Selected job" className="w-[21rem]">
      <ScrollArea>
        <QueryState query={record}>
          {(job) => (
            <View className="gap-3">
              {job.multiDay && <SectionLabel>{formatDate(job.date, 'long')}</SectionLabel>}
              <BoardCard job={job} />
              <JobSections job={job} onOpenJob={onOpenJob} />
            </View>
          )}
        </QueryState>
      </ScrollArea>
    </View>
  );
}
