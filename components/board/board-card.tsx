import type { BoardJob } from '@earlybell/domain/contract/board';
import { formatClass } from '@earlybell/domain/format';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CallButton } from '@/components/contact/call-button';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/device/use-now';
import { formatJobTimes } from '@/utils/job-text';
import { formatCover, formatStart, standingOf, statusLooks } from './job-standing';

function Countdown({ job }: { job: BoardJob }): ReactElement {
  return (
    <Text
      variant="caption"
      weight="semibold"
      tone="warning"
    >{` · ${formatStart(job, useNow())}`}</Text>
  );
}

type BoardCardProps = { job: BoardJob; onOpen?: (jobId: string) => void };

export const BoardCard = memo(function BoardCard({ job, onOpen }: BoardCardProps): ReactElement {
  const cover = formatCover(job);
  const toCall = onOpen && job.attention && job.acceptedBy;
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
          <Text variant="caption" className={toCall ? 'min-h-touch pr-14' : undefined}>
            {cover}
            {job.attention && <Countdown job={job} />}
          </Text>
        ) : null}
      </Card>
      {/* Over the card and not in it, since a button cannot hold another. */}
      {toCall && (
        <View className="absolute bottom-2.5 right-gutter">
          <CallButton person={toCall} look="icon" />
        </View>
      )}
    </View>
  );
});
