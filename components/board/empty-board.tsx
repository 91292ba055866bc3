import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/empty-state';

type EmptyBoardProps = { narrowed: boolean; onShowAll: () => void };

export function EmptyBoard({ narrowed, onShowAll }: EmptyBoardProps): ReactElement {
  return narrowed ? (
    <EmptyState
      icon="search-outline"
      title="No jobs match"
      message="Try another name, or look at the whole day."
      action={{ label: 'Show all jobs', onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      icon="calendar-clear-outline"
      title="No jobs on this day"
      message="When a school calls, post its job and substitutes hear of it at once."
      action={{ label: 'Post a job', onPress: () => router.navigate('/dispatch/post-job') }}
    />
  );
}
