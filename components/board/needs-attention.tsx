import { attentionKinds, type Attention, type DaySummary } from '@earlybell/domain/contract/board';
import { formatName } from '@earlybell/domain/format';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { useNow } from '@/hooks/device/use-now';
import { AttentionCallButton } from './attention-call-button';
import { formatStart } from './job-standing';

const othersWords: Record<Attention, string> = {
  not_arrived: 'more have not punched in',
  starting_soon: 'more open jobs are urgent',
};

const looks = {
  not_arrived: { name: 'alert-circle', tone: 'danger' },
  starting_soon: { name: 'time', tone: 'warning' },
} as const;

type AttentionCardProps = {
  kind: Attention;
  title: string;
  subtitle: string | string[];
  call?: ReactNode;
  onPress: () => void;
};

function AttentionCard({ kind, call, ...row }: AttentionCardProps): ReactElement {
  return (
    <Card
      padded={false}
      className="shrink grow basis-[17rem] flex-row items-center gap-2.5 px-gutter"
    >
      <Icon {...looks[kind]} size={22} />
      <View className="flex-1">
        <ListRow {...row} chevron={!call} />
      </View>
      {call}
    </Card>
  );
}

type NeedsAttentionProps = {
  summary?: DaySummary;
  onOpenJob: (jobId: string) => void;
  onCallAround: (jobId: string) => void;
  onShowAll: (attention: Attention) => void;
};

export function NeedsAttention({
  summary,
  onOpenJob,
  onCallAround,
  onShowAll,
}: NeedsAttentionProps): ReactElement | null {
  const now = useNow();
  if (!summary || attentionKinds.every((kind) => summary.attention[kind].count === 0)) return null;

  return (
    <View className="gap-3">
      <SectionLabel>Needs attention</SectionLabel>
      <View className="flex-row flex-wrap gap-3">
        {attentionKinds.map((kind) => {
          const { count, first } = summary.attention[kind];
          // The card that leads to the others takes the last place.
          const shown = count > first.length ? first.slice(0, -1) : first;
          return (
            <Fragment key={kind}>
              {shown.map((job) => (
                <AttentionCard
                  key={job.id}
                  kind={kind}
                  title={
                    job.acceptedBy
                      ? `${formatName(job.acceptedBy)} has not punched in`
                      : `${job.subject} still has no substitute`
                  }
                  subtitle={[job.school.name, formatStart(job, now)]}
                  call={<AttentionCallButton job={job} onCallAround={onCallAround} />}
                  onPress={() => onOpenJob(job.id)}
                />
              ))}
              {count > shown.length && (
                <AttentionCard
                  kind={kind}
                  title={`${(count - shown.length).toLocaleString('en-US')} ${othersWords[kind]}`}
                  subtitle="Show them all"
                  onPress={() => onShowAll(kind)}
                />
              )}
            </Fragment>
          );
        })}
      </View>
    </View>
  );
}
