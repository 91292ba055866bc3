import type { Employee } from '@earlybell/domain/contract/shapes';
import { formatName } from '@earlybell/domain/format';
import { formatPhone } from '@earlybell/domain/phone';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { callLink } from '@/utils/contact-links';
import { openLink } from '@/utils/open-link';
import { ContactCard } from './contact-card';

interface CallButtonProps {
  person: Pick<Employee, 'firstName' | 'lastName' | 'phoneE164'>;
  look?: 'icon' | 'button';
  className?: string;
}

/** Renders nothing for someone who has given no number. */
export function CallButton({
  person,
  look = 'button',
  className,
}: CallButtonProps): ReactElement | null {
  const [showingNumber, setShowingNumber] = useState(false);
  if (!person.phoneE164) return null;
  const name = formatName(person);
  const link = callLink(person.phoneE164);

  // A browser cannot tell whether a dialer opened, and on a desktop there is often none.
  const call = async (): Promise<void> =>
    setShowingNumber(!(await openLink(link)) || Platform.OS === 'web');

  return (
    <>
      {look === 'icon' ? (
        <IconButton icon="call" label={`Call ${name}`} variant="tinted" onPress={call} />
      ) : (
        <Button
          label="Call"
          accessibilityLabel={`Call ${name}`}
          icon="call-outline"
          variant="secondary"
          compact
          className={className}
          onPress={call}
        />
      )}
      <Sheet visible={showingNumber} title={name} onClose={() => setShowingNumber(false)}>
        <ContactCard kind="phone" label="Call" shown={formatPhone(person.phoneE164)} link={link} />
      </Sheet>
    </>
  );
}
