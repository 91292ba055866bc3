import type { JobRecord } from '@earlybell/domain/contract/board';
import { cancellableStatuses } from '@earlybell/domain/posting-days';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useAboveTabs } from '@/hooks/use-above-tabs';
import { CallOffDialog } from './call-off-dialog';
import { EditJobDialog } from './edit-job-dialog';

type JobActionsProps = { job: JobRecord; onOpenJob: (jobId: string) => void };

export function JobActions({ job, onOpenJob }: JobActionsProps): ReactElement {
  const [dialog, setDialog] = useState<'release' | 'edit' | 'cancel'>();
  const openTab = useAboveTabs() ? router.dismissTo : router.navigate;
  const filled = job.status === 'filled';
  // Three buttons share a row, and four make two.
  const look = {
    variant: 'secondary',
    compact: true,
    className: filled ? 'grow basis-[8rem]' : 'grow',
  } as const;
  const shown = { job, onClose: () => setDialog(undefined) };
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {filled && (
        <Button {...look} variant="primary" label="Release" onPress={() => setDialog('release')} />
      )}
      {job.status !== 'cancelled' && (
        <Button {...look} label="Edit" onPress={() => setDialog('edit')} />
      )}
      <Button
        {...look}
        label="Post again"
        onPress={() => openTab(`/dispatch/post-job?like=${job.id}`)}
      />
      {cancellableStatuses.includes(job.status) && (
        <Button {...look} variant="danger" label="Cancel job" onPress={() => setDialog('cancel')} />
      )}

      {dialog === 'release' && <CallOffDialog {...shown} kind="release" onDone={onOpenJob} />}
      {dialog === 'cancel' && <CallOffDialog {...shown} kind="cancel" />}
      {dialog === 'edit' && <EditJobDialog {...shown} />}
    </View>
  );
}
