import type { DispatchAssignment } from '@earlybell/domain/contract/shapes';
import type { TimesheetDetail } from '@earlybell/domain/contract/timesheets';
import { formatClass, formatDate, formatDuration, formatName } from '@earlybell/domain/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HoursStrip } from '@/components/hours/hours-strip';
import { Banner } from '@/components/ui/banner';
import { Card, RowGroup } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { HeroCard } from '@/components/ui/hero-card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatJobTimes } from '@/utils/job-text';
import { FlagNotes, TimesheetPill } from './timesheet-flags';

type JobProps = Pick<DispatchAssignment, 'job'>;

export function TimesheetHero({ job }: JobProps): ReactElement {
  return (
    <HeroCard
      overline={formatDate(job.date, 'long')}
      title={job.school.name}
      subtitle={`Scheduled ${formatJobTimes(job)}`}
    />
  );
}

export function TimesheetSummary({ assignment }: { assignment: TimesheetDetail }): ReactElement {
  const { job, punches, timesheet, minutesPaid } = assignment;
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong">Hours</Text>
          <TimesheetPill timesheet={timesheet} />
        </View>
        <Divider />
        <HoursStrip job={job} punches={punches} flags={timesheet.flags} />
        <FlagNotes assignment={assignment} />
      </Card>
      {timesheet.editReason !== null && (
        <Banner
          tone="neutral"
          icon="create-outline"
          lead="Edited by dispatch:"
          message={timesheet.editReason}
        />
      )}
      {minutesPaid > 0 && (
        <Banner
          icon="lock-closed-outline"
          lead={`${formatDuration(minutesPaid)} already paid.`}
          message="A change goes into the next pay period as an adjustment, once it is approved."
        />
      )}
    </>
  );
}

export function TimesheetLinks({ job }: JobProps): ReactElement {
  const person = job.acceptedBy;
  return (
    <RowGroup>
      <ListRow
        icon="person-outline"
        title={formatName(person)}
        subtitle={`Employee ID ${person.employeeId}`}
        onPress={() => router.push(`/dispatch/roster/${person.id}`)}
      />
      <ListRow
        icon="briefcase-outline"
        title={formatClass(job)}
        subtitle="The job and its history"
        onPress={() => router.push(`/dispatch/jobs/${job.id}`)}
      />
    </RowGroup>
  );
}
