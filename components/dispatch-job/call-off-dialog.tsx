import type { JobRecord } from '@earlybell/domain/contract/board';
import { callOff } from '@earlybell/domain/contract/dispatch';
import { formatCount, formatName } from '@earlybell/domain/format';
import { cancellableFrom, releasableFrom } from '@earlybell/domain/posting-days';
import { useState, type ReactElement } from 'react';
import { FormField } from '@/components/ui/form-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useToast } from '@/components/ui/toast';
import { useJobAction } from '@/hooks/api/job-actions';
import { useActionForm } from '@/hooks/use-action-form';
import { DayScope } from './day-scope';

const kinds = {
  cancel: {
    daysFrom: cancellableFrom,
    title: 'Cancel this job?',
    effect: 'Nobody can take it after this.',
    submitLabel: 'Cancel job',
    done: 'Job cancelled.',
  },
  release: {
    daysFrom: releasableFrom,
    title: 'Release the substitute?',
    effect: 'The job opens again, and everyone else who matches is alerted.',
    submitLabel: 'Release',
    done: 'Released. The job is open again.',
  },
};

function noticeWords({ acceptedBy }: JobRecord): string {
  if (!acceptedBy) return '';
  const name = formatName(acceptedBy);
  return acceptedBy.email
    ? `${name} gets a notice.`
    : `${name} has no email on file, so tell them yourself.`;
}

type CallOffDialogProps = {
  kind: keyof typeof kinds;
  job: JobRecord;
  /** Given the job as it now stands: after a release, the fresh one. */
  onDone?: (jobId: string) => void;
  onClose: () => void;
};

export function CallOffDialog({ kind, job, onDone, onClose }: CallOffDialogProps): ReactElement {
  const { daysFrom, effect, done, ...words } = kinds[kind];
  const toast = useToast();
  const action = useJobAction(kind);
  const [rest, setRest] = useState(false);
  const laterDays =
    daysFrom({ date: job.date, holderId: job.acceptedBy?.id ?? null }, job.days).length - 1;

  const form = useActionForm({
    schema: callOff.pick({ reason: true }),
    defaultValues: { reason: '' },
    action: async ({ reason }) => {
      const result = await action.mutateAsync({ params: { id: job.id }, body: { reason, rest } });
      onClose();
      toast.show(done);
      onDone?.(result.id);
    },
  });

  return (
    <FormSheet
      {...words}
      form={form}
      message={`${effect} ${noticeWords(job)}`}
      danger={kind === 'cancel'}
      onClose={onClose}
    >
      {laterDays > 0 && (
        <DayScope
          date={job.date}
          severalLabel={`This and ${formatCount(laterDays, 'later day')}`}
          several={rest}
          onChange={setRest}
        />
      )}
      <FormField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
