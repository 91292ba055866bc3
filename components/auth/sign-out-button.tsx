import { formatCount } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { signOut } from '@/hooks/auth/sign-out';
import { useQueuedPunchCount } from '@/hooks/punches/use-queued-punches';

export function SignOutButton({ label = 'Sign out' }: { label?: string }): ReactElement {
  const queued = useQueuedPunchCount();
  const [warning, setWarning] = useState(false);
  // The queue can empty while the warning is up, which leaves nothing to warn of.
  if (warning && queued === 0) setWarning(false);
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        onPress={queued > 0 ? () => setWarning(true) : signOut}
      />
      <ConfirmDialog
        visible={warning}
        title={`${formatCount(queued, 'punch has', 'punches have')} not been sent`}
        message="Dispatch will not see those hours until you sign in on this phone again, with a connection."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        danger
        onConfirm={signOut}
        onCancel={() => setWarning(false)}
      />
    </>
  );
}
