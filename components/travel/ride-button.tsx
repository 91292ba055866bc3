import type { School } from '@earlybell/domain/contract/shapes';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useRideChoice } from '@/hooks/device/use-ride-choice';
import { openLink } from '@/utils/open-link';
import { rideLinks, rideServicesTo, type RideService } from '@/utils/travel-links';

/** Asks which ride app once, and opens it directly from then on. Grows to share a row. */
export function RideButton({ school }: { school: School }): ReactElement {
  const toast = useToast();
  const [remembered, remember] = useRideChoice();
  const [choosing, setChoosing] = useState(false);
  const services = rideServicesTo(school);
  const hasChoice = services.length > 1;
  const usual = hasChoice ? remembered : services[0];

  async function requestRide(service: RideService): Promise<void> {
    const { app, web } = rideLinks(service, school);
    const opened = (await openLink(app)) || (await openLink(web));
    if (!opened) toast.error(`${service} did not open. The school is at ${school.address}.`);
  }

  function choose(service: RideService): void {
    setChoosing(false);
    remember(service);
    void requestRide(service);
  }

  return (
    <View className="max-w-full grow flex-row gap-1.5">
      <Button
        label="Request Ride"
        icon="car-outline"
        variant="secondary"
        compact
        className="shrink grow"
        onPress={() => (usual ? void requestRide(usual) : setChoosing(true))}
      />
      {hasChoice && usual && (
        <IconButton
          icon="swap-horizontal"
          label={`Change ride app from ${usual}`}
          onPress={() => setChoosing(true)}
        />
      )}
      <Sheet visible={choosing} title="Request Ride" onClose={() => setChoosing(false)}>
        <Text tone="secondary">
          {`The ride app opens with ${school.name} as your destination. This phone remembers your choice.`}
        </Text>
        {services.map((service) => (
          <Button
            key={service}
            label={service}
            icon={service === usual ? 'checkmark' : 'car-outline'}
            variant={service === usual ? 'primary' : 'secondary'}
            onPress={() => choose(service)}
          />
        ))}
      </Sheet>
    </View>
  );
}
