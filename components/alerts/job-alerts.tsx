import type { AlertSummary, Outcome } from '@earlybell/domain/contract/alerts';
import type { Channel, NoticeKind } from '@earlybell/domain/contract/shapes';
import { formatCount, formatDate, formatName, formatTimeAt } from '@earlybell/domain/format';
import { dateAt } from '@earlybell/domain/school-time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { QueryState } from '@/components/ui/query-state';
import { SectionLabel } from '@/components/ui/section-label';
import type { StatusTone } from '@/constants/theme';
import { useAlertSummary } from '@/hooks/api/alerts';

const channelLooks: Record<Channel, { name: string; icon: IconName }> = {
  push: { name: 'Push', icon: 'notifications-outline' },
  sms: { name: 'Text', icon: 'chatbubble-outline' },
  email: { name: 'Email', icon: 'mail-outline' },
};

const noticeNames: Record<NoticeKind, string> = {
  assigned: 'Assignment',
  cancelled: 'Cancellation',
  released: 'Release',
  retimed: 'New times',
};

const outcomePills: Record<Outcome, { label: string; tone: StatusTone }> = {
  sent: { label: 'Sent', tone: 'success' },
  waiting: { label: 'Sending', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
};

const tally = (count: number, outcome: Outcome): string => formatCount(count, outcome, outcome);

function AlertCounts({ channels }: AlertSummary): ReactElement {
  return (
    <RowGroup>
      {channels.length === 0 && (
        <ListRow
          icon="notifications-off-outline"
          title="No alerts"
          subtitle="Alerts go to the substitutes who match a job when it opens."
        />
      )}
      {channels.map(({ channel, sent, waiting, failed }) => (
        <ListRow
          key={channel}
          icon={channelLooks[channel].icon}
          title={channelLooks[channel].name}
          subtitle={tally(sent, 'sent') + (waiting > 0 ? ` · ${tally(waiting, 'waiting')}` : '')}
          trailing={failed > 0 && <Pill tone="danger" label={tally(failed, 'failed')} />}
        />
      ))}
    </RowGroup>
  );
}

function Notices({ notices, timeZone }: AlertSummary): ReactElement {
  const when = (at: string): string =>
    `${formatDate(dateAt(at, timeZone), 'monthDay')}, ${formatTimeAt(at, timeZone)}`;
  return (
    <>
      <SectionLabel>Notices</SectionLabel>
      <RowGroup>
        {notices.map(({ id, kind, person, channel, outcome, at }) => (
          <ListRow
            key={id}
            icon={channelLooks[channel].icon}
            title={`${noticeNames[kind]} by ${channelLooks[channel].name.toLowerCase()}`}
            subtitle={`${formatName(person)}\n${when(at)}`}
            trailing={<Pill {...outcomePills[outcome]} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The section of a job's page that tells how its alerts and notices went, with its headings. */
export function JobAlerts({ jobId }: { jobId: string }): ReactElement {
  const query = useAlertSummary(jobId);
  const people = query.data?.peopleAlerted;
  return (
    <View className="gap-3">
      <SectionLabel>
        {people ? `Alerts · sent to ${formatCount(people, 'substitute')}` : 'Alerts'}
      </SectionLabel>
      <QueryState query={query} part>
        {(summary) => (
          <>
            <AlertCounts {...summary} />
            {summary.notices.length > 0 && <Notices {...summary} />}
          </>
        )}
      </QueryState>
    </View>
  );
}
