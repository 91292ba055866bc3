import type { Assignment } from '@earlybell/domain/contract/shapes';
import { isPunchedIn } from '@earlybell/domain/hours';
import type { Instant } from '@earlybell/domain/instant';
import { isUpcoming } from '@earlybell/domain/punches';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContactDispatchButton } from '@/components/contact/contact-dispatch-button';
import { DirectionsButton } from '@/components/travel/directions-button';
import { RideButton } from '@/components/travel/ride-button';
import { Banner } from '@/components/ui/banner';
import { NoteCard } from '@/components/ui/note-card';
import { HoursCard } from './hours-card';

type AssignmentDetailsProps = { assignment: Assignment; now: Instant };

export function AssignmentDetails({ assignment, now }: AssignmentDetailsProps): ReactElement {
  const { job, punches, timesheet } = assignment;
  const cancelled = job.status === 'cancelled';
  const upcoming = isUpcoming(assignment, now);
  return (
    <>
      {cancelled && (
        <Banner
          tone="danger"
          icon="close-circle-outline"
          lead="Cancelled by dispatch."
          message={job.cancelReason || 'You are not expected at the school.'}
        />
      )}
      {!upcoming && isPunchedIn(punches) && timesheet.disputeNote === null && (
        <Banner
          tone="warning"
          lead="You never punched out."
          message="If you left earlier, tap “Hours wrong?” and tell dispatch when."
        />
      )}
      <HoursCard assignment={assignment} now={now} />
      <NoteCard label="Why dispatch edited your hours" note={timesheet.editReason} />
      <NoteCard label="Notes from dispatch" note={job.notes} />
      <View className="flex-row flex-wrap gap-2.5">
        {upcoming && !cancelled && (
          <>
            <DirectionsButton school={job.school} />
            <RideButton school={job.school} />
          </>
        )}
        <ContactDispatchButton className="grow" />
      </View>
    </>
  );
}
