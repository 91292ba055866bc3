import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

export function ResendCodeButton({ resend }: { resend: () => Promise<unknown> }): ReactElement {
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: resend });
  return (
    <>
      {isSuccess && (
        <Banner tone="success" message="A new code is on its way. Use the newest one." />
      )}
      {error && <Banner tone="danger" message={error.message} />}
      <Button label="Resend code" variant="link" busy={isPending} onPress={mutate} />
    </>
  );
}
