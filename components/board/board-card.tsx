import type { BoardJob } from '@earlybell/domain/contract/board';
import { formatClass } from '@earlybell/domain/format';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/device/use-now';
import { formatJobTimes } from '@/utils/job-text';
import { AttentionCallButton } from './attention-call-button';
import { formatCover, formatStart, standingOf, statusLooks } from './job-standing';

function Countdown({ job }: { job: BoardJob }): ReactElement {
  return (
    <Text
      variant="caption"
      weight="semibold"
      tone="warning"
    >{`Class ${formatStart(job, useNow())}`}</Text>
  );
}

type BoardCardProps = {
  job: BoardJob;
  onOpen?: (jobId: string) => void;
  onCallAround?: (jobId: string) => void;
};

export const BoardCard = memo(function BoardCard({
  job,
  onOpen,
  onCallAround,
}: BoardCardProps): ReactElement {
  const cover = formatCover(job);
  const hasCall = onCallAround && job.attention;
  return (
    <View>
      <Card onPress={onOpen && (() => onOpen(job.id))} className="gap-0.5">
        <View className="flex-row flex-wrap items-start gap-x-2">
          <Text variant="strong" className="shrink grow basis-[8rem]">
            {job.school.name}
          </Text>
          <Pill {...(job.attention ? standingOf(job) : statusLooks[job.status])} />
        </View>
        <Text variant="label">{`${formatClass(job)} · ${formatJobTimes(job)}`}</Text>
        {cover ? (
          <View className={hasCall ? 'min-h-touch pr-14' : undefined}>
            <Text variant="caption">{cover}</Text>
            {job.attention && <Countdown job={job} />}
          </View>
        ) : null}
      </Card>
      {/* Over the card and not in it, since a button cannot hold another. */}
      {hasCall && (
        <View className="absolute bottom-2.5 right-gutter">
          <AttentionCallButton job={job} onCallAround={onCallAround} />
        </View>
      )}
    </View>
  );
});
