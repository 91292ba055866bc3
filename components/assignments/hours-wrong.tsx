import { disputeBody } from '@earlybell/domain/contract/assignments';
import type { Assignment } from '@earlybell/domain/contract/shapes';
import { useState, type ReactElement } from 'react';
import { FormField } from '@/components/ui/form-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useDisputeHours } from '@/hooks/api/assignments';
import { useActionForm } from '@/hooks/use-action-form';

type NoteSheetProps = { assignment: Assignment; onClose: () => void };

function NoteSheet({ assignment: { job, timesheet }, onClose }: NoteSheetProps): ReactElement {
  const dispute = useDisputeHours();
  const form = useActionForm({
    schema: disputeBody,
    defaultValues: { note: timesheet.disputeNote ?? '' },
    action: async (body) => {
      await dispute.mutateAsync({ params: { jobId: job.id }, body });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Hours wrong?"
      message="Give the times that you really worked. These hours will be pending until dispatch corrects or approves them."
      submitLabel="Send to dispatch"
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="note"
        label="What happened?"
        placeholder="I forgot to punch in. I arrived at 7:50."
        multiline
      />
    </FormSheet>
  );
}

export function HoursWrong({ assignment }: { assignment: Assignment }): ReactElement {
  const [open, setOpen] = useState(false);
  const { disputeNote } = assignment.timesheet;

  return (
    <>
      <ListRow
        icon="chatbubble-outline"
        title={disputeNote === null ? 'Hours wrong?' : 'Dispatch has your note'}
        subtitle={disputeNote ?? undefined}
        onPress={() => setOpen(true)}
      />
      {open && <NoteSheet assignment={assignment} onClose={() => setOpen(false)} />}
    </>
  );
}
