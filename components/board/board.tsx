import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { BoardJob, DaySummary } from '@earlybell/domain/contract/board';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { JobPanel } from '@/components/dispatch-job/job-panel';
import { Card } from '@/components/ui/card';
import { useContentStyle, useHasSidebar } from '@/components/ui/layout-context';
import { PagedList } from '@/components/ui/paged-list';
import type { Query } from '@/components/ui/query-state';
import { SectionLabel } from '@/components/ui/section-label';
import { useBoardJobs } from '@/hooks/api/board';
import { useDebounced } from '@/hooks/use-debounced';
import { BoardCard } from './board-card';
import { BoardFilters, labelOf, type BoardFilter } from './board-filters';
import { BoardHeadings, BoardRow } from './board-row';
import { EmptyBoard } from './empty-board';
import { NeedsAttention } from './needs-attention';

// The narrowest window that fits the sidebar, the table and a job beside it.
const PANEL_BREAKPOINT = 1260;

const openJobPage = (jobId: string): void => router.push(`/dispatch/jobs/${jobId}`);

type BoardProps = {
  date: CalendarDate;
  summary: Query<DaySummary>;
  onCallAround: (jobId: string) => void;
};

/** One day's jobs: cards on a phone, and a table beside the sidebar. */
export function Board({ date, summary, onCallAround }: BoardProps): ReactElement {
  const asTable = useHasSidebar();
  const hasPanel = useWindowDimensions().width >= PANEL_BREAKPOINT;
  const contentStyle = useContentStyle();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<BoardFilter>({});
  const jobs = useBoardJobs({ date, ...filter, search: useDebounced(search) });

  // Pinned once, so that a live change never swaps the job that dispatch is acting on.
  const [selectedId, select] = useState<string>();
  if (!selectedId && jobs.items[0]) select(jobs.items[0].id);
  const openJob = hasPanel ? select : openJobPage;

  function showOnly(next: BoardFilter): void {
    setSearch('');
    setFilter(next);
  }

  function sectionOf({ status }: BoardJob): string {
    const { attention } = filter;
    const count = attention
      ? summary.data?.attention[attention].count
      : summary.data?.counts[status];
    const label = labelOf({ status, attention });
    return count && !search ? `${label} · ${count.toLocaleString('en-US')}` : label;
  }

  const needsAttention = !filter.attention && (
    <NeedsAttention
      summary={summary.data}
      onOpenJob={openJob}
      onCallAround={onCallAround}
      onShowAll={(attention) => showOnly({ attention })}
    />
  );
  const filters = (
    <BoardFilters
      summary={summary.data}
      search={search}
      onSearch={setSearch}
      filter={filter}
      onFilter={setFilter}
    />
  );
  const narrowed = Boolean(search || filter.status || filter.attention);
  const list = {
    // Counts that fail to load are reported, retried and pulled to refresh with the rows.
    query: {
      ...jobs,
      error: jobs.error ?? summary.error,
      refetch: () => Promise.all([jobs.refetch(), summary.refetch()]),
    },
    items: jobs.items,
    // A job that is filled between two pages comes in both, until the next refresh.
    keyOf: (job: BoardJob) => `${job.status} ${job.id}`,
    empty: <EmptyBoard narrowed={narrowed} onShowAll={() => showOnly({})} />,
  };

  if (!asTable) {
    return (
      <PagedList
        {...list}
        header={
          <>
            {needsAttention}
            {filters}
          </>
        }
        renderItem={(job, index) => (
          <View className="gap-3">
            {job.status !== jobs.items[index - 1]?.status && (
              <SectionLabel>{sectionOf(job)}</SectionLabel>
            )}
            <BoardCard job={job} onOpen={openJob} onCallAround={onCallAround} />
          </View>
        )}
      />
    );
  }
  return (
    <View className="flex-1 gap-3" style={contentStyle}>
      {needsAttention}
      <View className="flex-1 flex-row gap-4">
        <Card padded={false} className="flex-1">
          <View className="p-gutter pb-1.5">{filters}</View>
          <BoardHeadings />
          <PagedList
            {...list}
            variant="rows"
            renderItem={(job) => (
              <BoardRow job={job} selected={hasPanel && job.id === selectedId} onOpen={openJob} />
            )}
          />
        </Card>
        {hasPanel && selectedId && (
          <JobPanel key={selectedId} jobId={selectedId} onOpenJob={select} />
        )}
      </View>
    </View>
  );
}
