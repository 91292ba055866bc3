import type { JobRecord } from '@earlybell/domain/contract/board';
import { formatDate, formatName } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormSheet } from '@/components/ui/form-sheet';
import { useToast } from '@/components/ui/toast';
import { useJobAction } from '@/hooks/api/job-actions';
import { useActionForm } from '@/hooks/use-action-form';
import { TimesAndNotes, timesAndNotes, typedTimesAndNotes } from './times-and-notes';

function aboutTimes({ firstInAt, acceptedBy }: JobRecord): string {
  if (firstInAt) return 'The times are fixed now that there is a punch.';
  return acceptedBy ? `${formatName(acceptedBy)} gets a notice of new times.` : '';
}

export function EditJobDialog({
  job,
  onClose,
}: {
  job: JobRecord;
  onClose: () => void;
}): ReactElement {
  const toast = useToast();
  const edit = useJobAction('edit');
  const form = useActionForm({
    schema: timesAndNotes,
    defaultValues: typedTimesAndNotes(job),
    action: async (body) => {
      await edit.mutateAsync({ params: { id: job.id }, body });
      onClose();
      toast.show('Job saved.');
    },
  });

  return (
    <FormSheet
      form={form}
      title={job.multiDay ? `Edit ${formatDate(job.date)}` : 'Edit job'}
      message={`${aboutTimes(job)} For another school, class or date, cancel and post again.`.trim()}
      submitLabel="Save"
      onClose={onClose}
    >
      <FormProvider {...form}>
        <TimesAndNotes timesFixed={job.firstInAt !== null} onSubmit={form.submit} />
      </FormProvider>
    </FormSheet>
  );
}
