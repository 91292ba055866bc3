import { formatDate } from '@earlybell/domain/format';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ContactDispatchButton } from '@/components/contact/contact-dispatch-button';
import { Banner } from '@/components/ui/banner';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { dropPunch } from '@/hooks/punches/punch-queue';
import { useOwnPunches } from '@/hooks/punches/use-queued-punches';
import type { QueuedPunch } from '@/store/slices/punch-queue';
import { formatPunchTime } from '@/utils/punch-text';

const describe = ({ punch, job }: QueuedPunch): string =>
  `${formatPunchTime(punch.at, job)}, for ${job.school.name} on ${formatDate(job.date)}.`;

function RefusedPunch({ queued }: { queued: QueuedPunch }): ReactElement {
  const [removing, setRemoving] = useState(false);
  return (
    <View className="gap-2">
      <Banner
        tone="danger"
        lead={`Punch-${queued.punch.type} not accepted:`}
        message={`${describe(queued)} ${queued.refusal}`}
        onDismiss={() => setRemoving(true)}
      />
      <ContactDispatchButton />
      <ConfirmDialog
        visible={removing}
        title="Remove this punch?"
        message="Dispatch has no record of it. If you worked this time, tell them first."
        confirmLabel="Remove"
        cancelLabel="Keep it"
        danger
        onConfirm={() => void dropPunch(queued)}
        onCancel={() => setRemoving(false)}
      />
    </View>
  );
}

function UnsavedPunch({ queued }: { queued: QueuedPunch }): ReactElement {
  return (
    <Banner
      tone="danger"
      lead={`This phone could not save your punch-${queued.punch.type}:`}
      message={`${describe(queued)} Keep Earlybell open until it is sent.`}
    />
  );
}

/** Punches that the server refused or the disk did not take: one job's, or all of them. */
export function PunchTroubles({ jobId }: { jobId?: string }): ReactNode {
  return useOwnPunches()
    .filter(({ punch }) => !jobId || punch.jobId === jobId)
    .map((queued) =>
      queued.refusal !== null ? (
        <RefusedPunch key={queued.punch.id} queued={queued} />
      ) : (
        queued.unsaved && <UnsavedPunch key={queued.punch.id} queued={queued} />
      ),
    );
}
