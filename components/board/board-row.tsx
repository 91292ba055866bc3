import type { BoardJob } from '@earlybell/domain/contract/board';
import { formatClass, formatCount, formatName } from '@earlybell/domain/format';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classNames } from '@/utils/class-names';
import { formatJobTimes } from '@/utils/job-text';
import { standingOf } from './job-standing';

const row = 'flex-row items-center gap-3 px-gutter py-2';

const columns = {
  Time: 'w-[8.75rem]',
  School: 'min-w-0 flex-[3]',
  Class: 'min-w-0 flex-[2]',
  Substitute: 'min-w-0 flex-[2]',
  Status: 'w-[6.75rem]',
};

export function BoardHeadings(): ReactElement {
  return (
    <View aria-hidden className={classNames(row, 'border-b border-line')}>
      {Object.entries(columns).map(([name, width]) => (
        <Text key={name} variant="overline" className={width}>
          {name}
        </Text>
      ))}
    </View>
  );
}

type BoardRowProps = { job: BoardJob; selected: boolean; onOpen: (jobId: string) => void };

export const BoardRow = memo(function BoardRow({
  job,
  selected,
  onOpen,
}: BoardRowProps): ReactElement {
  return (
    <Touchable
      aria-current={selected}
      onPress={() => onOpen(job.id)}
      className={classNames(row, selected ? 'bg-info-tint' : 'hover:bg-sheet')}
    >
      <Text variant="label" className={columns.Time}>
        {formatJobTimes(job)}
      </Text>
      <Text variant="strong" className={columns.School}>
        {job.school.name}
      </Text>
      <Text variant="label" className={columns.Class}>
        {formatClass(job)}
      </Text>
      <Text variant={job.acceptedBy ? 'body' : 'label'} className={columns.Substitute}>
        {job.acceptedBy && formatName(job.acceptedBy)}
        {job.alerted !== null && formatCount(job.alerted, 'alerted', 'alerted')}
      </Text>
      <View className={columns.Status}>
        <Pill {...standingOf(job)} />
      </View>
    </Touchable>
  );
});
