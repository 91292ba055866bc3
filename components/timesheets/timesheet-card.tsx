import type { DispatchAssignment } from '@earlybell/domain/contract/shapes';
import { formatDate, formatName } from '@earlybell/domain/format';
import { pairsOf } from '@earlybell/domain/hours';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { HoursStrip } from '@/components/hours/hours-strip';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Facts } from '@/components/ui/facts';
import { useHasSidebar } from '@/components/ui/layout-context';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classNames } from '@/utils/class-names';
import { formatJobTimes } from '@/utils/job-text';
import { formatPunchTime } from '@/utils/punch-text';
import { TimesheetActions } from './timesheet-actions';
import { FlagNotes, TimesheetPill } from './timesheet-flags';

/** With a break, the first In and the last Out do not explain the total. */
function SeveralPairs({ job, punches }: DispatchAssignment): ReactNode {
  const pairs = pairsOf(punches).map(
    (pair) =>
      `${formatPunchTime(pair.in, job)} – ${pair.out ? formatPunchTime(pair.out, job) : 'still in'}`,
  );
  if (pairs.length < 2) return null;
  return (
    <Text variant="caption" className="text-center">
      {pairs.join(', ')}
    </Text>
  );
}

type TimesheetCardProps = {
  assignment: DispatchAssignment;
  onEdit: (assignment: DispatchAssignment) => void;
};

/** A stack on a phone, and one row beside the sidebar. */
export const TimesheetCard = memo(function TimesheetCard({
  assignment,
  onEdit,
}: TimesheetCardProps): ReactElement {
  const { job, punches, timesheet } = assignment;
  const wide = useHasSidebar();
  return (
    <Card className="gap-2">
      <View
        className={wide ? 'flex-row flex-wrap items-center justify-end gap-x-5 gap-y-2' : 'gap-2.5'}
      >
        <Touchable
          role="link"
          onPress={() => router.push(`/dispatch/timesheets/${job.id}`)}
          className={classNames('justify-center gap-0.5', wide && 'shrink grow basis-[16rem]')}
        >
          <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-0.5">
            <Text variant="strong" className={classNames('shrink', !wide && 'grow basis-[7rem]')}>
              {formatName(job.acceptedBy)}
            </Text>
            <TimesheetPill timesheet={timesheet} />
          </View>
          <View className={wide ? 'flex-row flex-wrap items-baseline gap-x-2.5' : undefined}>
            <Text variant="label">{job.school.name}</Text>
            <Facts variant="caption" facts={[formatDate(job.date), formatJobTimes(job)]} />
          </View>
        </Touchable>
        {!wide && <Divider />}
        <View className={classNames('gap-1', wide && 'w-[20rem]')}>
          <HoursStrip job={job} punches={punches} flags={timesheet.flags} />
          <SeveralPairs {...assignment} />
        </View>
        {!wide && <FlagNotes assignment={assignment} />}
        <View className={classNames(wide && 'w-[17rem]')}>
          <TimesheetActions
            assignment={assignment}
            stretch={!wide}
            onEdit={() => onEdit(assignment)}
          />
        </View>
      </View>
      {wide && <FlagNotes assignment={assignment} />}
    </Card>
  );
});
