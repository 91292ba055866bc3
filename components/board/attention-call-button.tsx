import type { BoardJob } from '@earlybell/domain/contract/board';
import type { ReactElement } from 'react';
import { CallButton } from '@/components/contact/call-button';
import { IconButton } from '@/components/ui/icon-button';

type AttentionCallButtonProps = { job: BoardJob; onCallAround: (jobId: string) => void };

/** Calls the substitute who is late or, for an open job, leads to those who could take it. */
export function AttentionCallButton({ job, onCallAround }: AttentionCallButtonProps): ReactElement {
  if (job.acceptedBy) return <CallButton person={job.acceptedBy} look="icon" />;
  return (
    <IconButton
      icon="call"
      label={`Call a substitute for ${job.subject} at ${job.school.name}`}
      variant="tinted"
      onPress={() => onCallAround(job.id)}
    />
  );
}
