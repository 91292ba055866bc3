import { useEffect, useState } from 'react';
import { z } from 'zod';
import { storedValue } from '@/utils/stored-value';
import { rideServices, type RideService } from '@/utils/travel-links';

const storedChoice = storedValue('rideService', z.enum(rideServices));

// A choice that is lost is only asked for again.
const ignore = (): void => undefined;

/** The ride app last chosen on this phone, and a way to choose again. */
export function useRideChoice(): [RideService | null, (service: RideService) => void] {
  const [choice, setChoice] = useState<RideService | null>(null);
  useEffect(() => void storedChoice.read().then(setChoice, ignore), []);

  function choose(service: RideService): void {
    setChoice(service);
    storedChoice.write(service).catch(ignore);
  }

  return [choice, choose];
}
