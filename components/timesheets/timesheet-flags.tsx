import type { DispatchAssignment, Flag, Timesheet } from '@earlybell/domain/contract/shapes';
import { formatDuration } from '@earlybell/domain/format';
import { minutesBetween } from '@earlybell/domain/instant';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';

const flagLabels: Record<Flag, string> = {
  missing_punch_out: 'No punch-out',
  no_punches: 'No punches',
  disputed: 'Disputed',
  conflict: 'Conflict',
  late_punch_out: 'Late punch-out',
  off_site: 'Off site',
  off_schedule: 'Off schedule',
  sent_late: 'Sent late',
};

function explainFlags({ job, punches, timesheet }: DispatchAssignment): string[] {
  const { flags, minutesWorked, disputeNote } = timesheet;
  const over = minutesWorked - minutesBetween(job.startsAt, job.endsAt);
  const sentences: Record<Flag, string> = {
    missing_punch_out: 'Punched in, but never punched out.',
    no_punches: 'The job is over and has no hours.',
    disputed: `Their note: “${disputeNote}”`,
    conflict: punches.some((punch) => punch.arrivedAfterEdit)
      ? 'A punch from their phone arrived after the edit. It is not counted.'
      : 'The job was cancelled, but they punched in.',
    late_punch_out: 'Punched out over 4 hours after the job ended.',
    off_site: 'Punched over a mile from the school.',
    off_schedule: `${formatDuration(Math.abs(over))} ${over > 0 ? 'more' : 'less'} than scheduled.`,
    sent_late: 'A punch arrived over 15 minutes after its time.',
  };
  // With punches missing, it goes without saying that the total is short.
  const incomplete = flags.includes('missing_punch_out') || flags.includes('no_punches');
  return flags
    .filter((flag) => !(incomplete && flag === 'off_schedule'))
    .map((flag) => sentences[flag]);
}

/** Approved, or else the most pressing flag, or else Pending. */
export function TimesheetPill({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const [flag] = timesheet.flags;
  if (timesheet.status === 'approved') return <Pill label="Approved" tone="success" />;
  return flag ? (
    <Pill label={flagLabels[flag]} tone="danger" />
  ) : (
    <Pill label="Pending" tone="warning" />
  );
}

export function FlagNotes({ assignment }: { assignment: DispatchAssignment }): ReactNode {
  const { flags, status } = assignment.timesheet;
  if (flags.length === 0) return null;
  return (
    <View className="gap-1">
      {explainFlags(assignment).map((sentence) => (
        <View key={sentence} className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon name="flag" size={14} tone={status === 'approved' ? 'muted' : 'danger'} />
          </View>
          <Text variant="label" className="min-w-0 flex-1">
            {sentence}
          </Text>
        </View>
      ))}
    </View>
  );
}
