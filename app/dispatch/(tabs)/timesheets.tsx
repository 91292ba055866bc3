import { formatPeriod } from '@earlybell/domain/period';
import type { DispatchAssignment } from '@earlybell/domain/contract/shapes';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { ApproveReadyButton } from '@/components/timesheets/approve-ready-button';
import { EditHoursSheet } from '@/components/timesheets/edit-hours-sheet';
import { OlderPendingBanner } from '@/components/timesheets/older-pending-banner';
import { ChooseDatesButton, PeriodActions } from '@/components/timesheets/period-actions';
import { TimesheetCard } from '@/components/timesheets/timesheet-card';
import { tabViews, TimesheetTabs, type TimesheetTab } from '@/components/timesheets/timesheet-tabs';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { refreshTimesheetQueries, useTimesheetCounts, useTimesheets } from '@/hooks/api/timesheets';
import { useDeviceToday } from '@/hooks/device/use-now';
import { useDebounced } from '@/hooks/use-debounced';
import { usePeriod } from '@/hooks/use-period';

export default function TimesheetsScreen(): ReactElement {
  const today = useDeviceToday();
  const [period, setPeriod] = usePeriod();
  const [tab, setTab] = useState<TimesheetTab>('pending');
  const [typed, setTyped] = useState('');
  // Held here, since a card can leave the list while its hours are being edited.
  const [editing, setEditing] = useState<DispatchAssignment | null>(null);
  const scope = { ...period, search: useDebounced(typed) };
  const timesheets = useTimesheets({ ...scope, ...tabViews[tab].filter });
  const counts = useTimesheetCounts(scope).data;

  return (
    <Screen
      title="Timesheets"
      eyebrow={formatPeriod(period, today)}
      actions={<PeriodActions period={period} onChange={setPeriod} />}
      banner={<OfflineBanner updatedAt={timesheets.dataUpdatedAt} />}
      scroll={false}
    >
      <PagedList
        query={{ ...timesheets, refetch: refreshTimesheetQueries }}
        items={timesheets.items}
        keyOf={({ job }) => job.id}
        renderItem={(assignment) => <TimesheetCard assignment={assignment} onEdit={setEditing} />}
        header={
          <>
            <TimesheetTabs value={tab} counts={counts} onChange={setTab} />
            <View className="flex-row flex-wrap items-center gap-2">
              <View className="shrink grow-[100] basis-[28rem] flex-row items-center gap-2">
                <SearchField
                  label="Search timesheets"
                  placeholder="Name or school"
                  value={typed}
                  onChangeText={setTyped}
                  className="flex-1"
                />
                <ChooseDatesButton period={period} onChange={setPeriod} />
                <RefreshButton refresh={refreshTimesheetQueries} />
              </View>
              <ApproveReadyButton scope={scope} count={tab === 'pending' ? counts?.ready : 0} />
            </View>
            {counts && tab !== 'approved' && (
              <OlderPendingBanner
                older={counts.older}
                onShow={(from) => setPeriod({ ...period, from })}
              />
            )}
          </>
        }
        empty={
          scope.search ? (
            <EmptyState
              icon="search-outline"
              title="No timesheets match"
              message="Try another name, tab or period."
            />
          ) : (
            <EmptyState {...tabViews[tab].empty} />
          )
        }
      />
      {editing && <EditHoursSheet assignment={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
