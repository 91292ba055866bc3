import type { TimesheetCounts } from '@earlybell/domain/contract/timesheets';
import type { ReactElement } from 'react';
import { UnderlineTabs } from '@/components/ui/underline-tabs';

/** What each tab lists, and what it says when that is nothing. */
export const tabViews = {
  pending: {
    filter: { status: 'pending' },
    empty: {
      icon: 'checkmark-done-outline',
      tone: 'success',
      title: 'Nothing to approve in this period',
      message: 'A timesheet shows here once its job begins. The arrows lead to other weeks.',
    },
  },
  flagged: {
    filter: { status: 'pending', flagged: true },
    empty: {
      icon: 'flag-outline',
      tone: 'success',
      title: 'Nothing is flagged',
      message: 'Missing punches, unusual hours and substitutes’ notes show here.',
    },
  },
  approved: {
    filter: { status: 'approved' },
    empty: {
      icon: 'time-outline',
      title: 'Nothing approved in this period',
      message: 'Approve hours under Pending, and they go into the payroll file.',
    },
  },
} as const;

export type TimesheetTab = keyof typeof tabViews;

const withCount = (label: string, count?: number): string =>
  count ? `${label} · ${count.toLocaleString('en-US')}` : label;

type TimesheetTabsProps = {
  value: TimesheetTab;
  counts?: TimesheetCounts;
  onChange: (tab: TimesheetTab) => void;
};

export function TimesheetTabs({ counts, ...choice }: TimesheetTabsProps): ReactElement {
  return (
    <UnderlineTabs
      {...choice}
      tabs={[
        { value: 'pending', label: withCount('Pending', counts?.pending) },
        { value: 'flagged', label: withCount('Flagged', counts?.flagged) },
        { value: 'approved', label: 'Approved' },
      ]}
    />
  );
}
