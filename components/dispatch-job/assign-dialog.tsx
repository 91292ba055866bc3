import type { JobRecord } from '@earlybell/domain/contract/board';
import type { Employee } from '@earlybell/domain/contract/shapes';
import { formatDate, formatName } from '@earlybell/domain/format';
import { assignableWith } from '@earlybell/domain/posting-days';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '@/components/ui/form-sheet';
import { useToast } from '@/components/ui/toast';
import { useJobAction } from '@/hooks/api/job-actions';
import { useNow } from '@/hooks/device/use-now';
import { useActionForm } from '@/hooks/use-action-form';
import { formatJobTimes } from '@/utils/job-text';
import { DayScope } from './day-scope';
import { pickedSubstitute, SubstitutePicker } from './substitute-picker';
import { useAvailabilityCheck } from './use-availability-check';

const assignForm = z.object({ person: pickedSubstitute });

type AssignDialogProps = {
  job: JobRecord;
  suggested: Employee | null;
  onAssigned?: () => void;
  onClose: () => void;
};

export function AssignDialog({
  job,
  suggested,
  onAssigned,
  onClose,
}: AssignDialogProps): ReactElement {
  const toast = useToast();
  const assign = useJobAction('assign');
  const availability = useAvailabilityCheck();
  const openDays = assignableWith(job, job.days, useNow());
  const [allDays, setAllDays] = useState(false);

  const form = useActionForm({
    schema: assignForm,
    defaultValues: { person: suggested },
    action: async ({ person }) => {
      const dates = (allDays ? openDays : [job]).map((day) => day.date);
      if (!(await availability.mayAssign(person, dates))) return;
      const body = { employeeId: person.employeeId, allDays };
      await assign.mutateAsync({ params: { id: job.id }, body });
      onClose();
      onAssigned?.();
      toast.show(`Assigned to ${formatName(person)}.`);
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'person' });

  return (
    <FormSheet
      form={form}
      title="Assign this job"
      message={`${job.school.name}\n${formatDate(job.date)} · ${formatJobTimes(job)}`}
      submitLabel="Assign"
      onClose={onClose}
    >
      <SubstitutePicker
        label="Substitute"
        autoFocus={!suggested}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        onSubmit={form.submit}
      />
      {openDays.length > 1 && (
        <DayScope
          date={job.date}
          severalLabel={`All ${openDays.length} open days`}
          several={allDays}
          onChange={setAllDays}
        />
      )}
      {availability.dialog}
    </FormSheet>
  );
}
