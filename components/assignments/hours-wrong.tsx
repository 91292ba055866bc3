import { disputeBody } from '@earlybell/domain/contract/assignments';
import type { Assignment } from '@earlybell/domain/contract/shapes';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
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
      {timesheet.disputeNote === null ? (
        <Button
          label="Hours wrong?"
          variant="link"
          className="-my-2 self-end px-1"
          onPress={() => setOpen(true)}
        />
      ) : (
        <Banner
          icon="chatbubble-outline"
          lead="Dispatch has your note:"
          message={timesheet.disputeNote}
          action={{ label: 'Edit', onPress: () => setOpen(true) }}
        />
      )}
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
