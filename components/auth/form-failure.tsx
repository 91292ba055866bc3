import { Refusal } from '@earlybell/domain/refusal';
import type { ReactElement } from 'react';
import { DispatchContact } from '@/components/contact/dispatch-contact';
import { Banner } from '@/components/ui/banner';
import { worthRetrying } from '@/hooks/api/query-client';

const FOR_DISPATCH_TO_SOLVE = ['not_active', 'already_registered'];

interface FormFailureProps {
  form: { failure: Error | null; submit: () => void };
  employeeId?: string;
}

/** Why a form did not go through, with what can be done about it. */
export function FormFailure({
  form: { failure, submit },
  employeeId,
}: FormFailureProps): ReactElement | null {
  if (!failure) return null;
  const retry = worthRetrying(failure) ? { label: 'Retry', onPress: submit } : undefined;
  return (
    <>
      <Banner tone="danger" message={failure.message} action={retry} />
      {failure instanceof Refusal && FOR_DISPATCH_TO_SOLVE.includes(failure.code) && (
        <DispatchContact employeeId={employeeId} />
      )}
    </>
  );
}
