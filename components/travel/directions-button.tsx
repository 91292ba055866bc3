import type { School } from '@earlybell/domain/contract/shapes';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { useToast } from '@/components/ui/toast';
import { openLink } from '@/utils/open-link';
import { directionsLink } from '@/utils/travel-links';

/** Grows to share a row with other buttons. */
export function DirectionsButton({ school }: { school: School }): ReactElement {
  const toast = useToast();

  async function openMaps(): Promise<void> {
    const opened = await openLink(directionsLink(school, Platform.OS));
    if (!opened) toast.error(`No maps app opened. The school is at ${school.address}.`);
  }

  return (
    <Button
      label="Directions"
      icon="navigate-outline"
      variant="secondary"
      compact
      className="grow"
      onPress={() => void openMaps()}
    />
  );
}
