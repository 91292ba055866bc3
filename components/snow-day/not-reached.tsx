import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { BoardJob } from '@earlybell/domain/contract/board';
import { formatCount, formatName } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { CallButton } from '@/components/contact/call-button';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { useUnreached } from '@/hooks/api/board';
import { formatJobTimes } from '@/utils/job-text';

function PersonToTell({ job }: { job: BoardJob }): ReactElement | null {
  const person = job.acceptedBy;
  return (
    person && (
      <RowGroup>
        <ListRow
          title={formatName(person)}
          subtitle={[job.school.name, formatJobTimes(job)]}
          trailing={
            person.phoneE164 ? (
              <CallButton person={person} look="icon" />
            ) : (
              <Pill label="No number" />
            )
          }
        />
      </RowGroup>
    )
  );
}

export function NotReached({ date }: { date: CalendarDate }): ReactElement {
  const unreached = useUnreached(date);
  const sending = unreached.data?.pages[0]?.sending;
  return (
    <PagedList
      query={unreached}
      items={unreached.items}
      keyOf={(job) => job.id}
      renderItem={(job) => <PersonToTell job={job} />}
      header={
        sending ? (
          <Banner
            icon="paper-plane-outline"
            message={`${formatCount(sending, 'notice is', 'notices are')} still going out. People leave this list as theirs is sent.`}
          />
        ) : (
          unreached.items.length > 0 && (
            <Banner
              tone="warning"
              message="No notice reached these substitutes. Tell them before they set out."
            />
          )
        )
      }
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title="Nobody to call"
          message="If a job on this day is cancelled and no notice reaches its substitute, they are listed here."
        />
      }
    />
  );
}
