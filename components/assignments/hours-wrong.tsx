import { disputeBody } from '@earlybell/domain/contract/assignments';
import type { Assignment } from '@earlybell/domain/contract/shapes';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDisputeHours } from '@/hooks/api/assignments';
import { useActionForm } from '@/hooks/use-action-form';

/** The form outlives its sheet, so closing that by accident loses nothing that was typed. */
export function HoursWrong({
  assignment: { job, timesheet },
}: {
  assignment: Assignment;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const dispute = useDisputeHours();
  const form = useActionForm({
    schema: disputeBody,
    defaultValues: { note: timesheet.disputeNote ?? '' },
    action: async (body) => {
      await dispute.mutateAsync({ params: { jobId: job.id }, body });
      setOpen(false);
    },
  });

  return (
    <>
      <ListRow
        icon="chatbubble-outline"
        title={timesheet.disputeNote === null ? 'Hours wrong?' : 'Dispatch has your note'}
        subtitle={timesheet.disputeNote ?? undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="Hours wrong?"
        onClose={() => setOpen(false)}
        footer={<Button label="Send to dispatch" busy={form.busy} onPress={form.submit} />}
      >
        <Text tone="secondary">
          Give the times that you really worked. These hours will be pending until dispatch corrects
          or approves them.
        </Text>
        <FormField
          control={form.control}
          name="note"
          label="What happened?"
          placeholder="I forgot to punch in. I arrived at 7:50."
          multiline
        />
        {form.failure && <Banner tone="danger" message={form.failure.message} />}
      </Sheet>
    </>
  );
}
