import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useMe } from '@/hooks/auth/use-me';
import { DispatchContact } from './dispatch-contact';

export function ContactDispatchButton({ className }: { className?: string }): ReactElement {
  const { employeeId } = useMe();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Contact dispatch"
        icon="call-outline"
        variant="secondary"
        compact
        className={className}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Contact dispatch" onClose={() => setOpen(false)}>
        <DispatchContact employeeId={employeeId} />
      </Sheet>
    </>
  );
}
