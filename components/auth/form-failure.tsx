import { Refusal } from '@earlybell/domain/refusal';
import { useState, type ReactElement } from 'react';
import { DispatchContact } from '@/components/contact/dispatch-contact';
import { Banner } from '@/components/ui/banner';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Sheet } from '@/components/ui/sheet';

const FOR_DISPATCH_TO_SOLVE = ['not_active', 'already_registered'];

function AskDispatch({
  message,
  employeeId,
}: {
  message: string;
  employeeId?: string;
}): ReactElement {
  const [open, setOpen] = useState(true);
  const reopen = { label: 'Call or email', onPress: () => setOpen(true) };
  return (
    <>
      {!open && <Banner tone="danger" message={message} action={reopen} />}
      <Sheet visible={open} title="Dispatch can help" onClose={() => setOpen(false)}>
        <Banner tone="danger" message={message} />
        <DispatchContact employeeId={employeeId} />
      </Sheet>
    </>
  );
}

interface FormFailureProps {
  form: { failure: Error | null; submit: () => void };
  employeeId?: string;
}

/** Why a form did not go through, with what can be done about it. */
export function FormFailure({ form, employeeId }: FormFailureProps): ReactElement {
  const { failure, submit } = form;
  if (failure instanceof Refusal && FOR_DISPATCH_TO_SOLVE.includes(failure.code)) {
    return <AskDispatch message={failure.message} employeeId={employeeId} />;
  }
  return <FailureBanner error={failure} onRetry={submit} />;
}
