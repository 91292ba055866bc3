import type { School } from '@earlybell/domain/contract/shapes';

type Destination = Pick<School, 'name' | 'address' | 'lat' | 'lng' | 'approximate'>;

export const rideServices = ['Uber', 'Lyft'] as const;
export type RideService = (typeof rideServices)[number];

interface RideLinks {
  app: string;
  web: string;
}

// URLSearchParams would write a space as `+`, which an app's own URL scheme takes literally.
const query = (values: Record<string, string | number | undefined>): string =>
  Object.entries(values)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');

/** An approximate school's position is only its ZIP's centre, so its address is the destination. */
export function directionsLink(school: Destination, platform: string): string {
  const address = school.approximate ? encodeURIComponent(school.address) : null;
  const point = [school.lat, school.lng];
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${address ?? point.join(',')}`
    : `https://www.google.com/maps/dir/?api=1&destination=${address ?? point.join('%2C')}`;
}

/** Lyft takes no address. */
export const rideServicesTo = (school: Destination): readonly RideService[] =>
  school.approximate ? ['Uber'] : rideServices;

function uberLinks({ name, address, lat, lng, approximate }: Destination): RideLinks {
  const point = approximate ? undefined : { latitude: lat, longitude: lng };
  const dropoff = query({
    'dropoff[latitude]': point?.latitude,
    'dropoff[longitude]': point?.longitude,
    'dropoff[nickname]': name,
    'dropoff[formatted_address]': address,
  });
  const drop = JSON.stringify({ ...point, addressLine1: name, addressLine2: address });
  return {
    app: `uber://?action=setPickup&pickup=my_location&${dropoff}`,
    web: `https://m.uber.com/looking?${query({ 'drop[0]': drop })}`,
  };
}

function lyftLinks({ lat, lng }: Destination): RideLinks {
  const ride = query({ id: 'lyft', 'destination[latitude]': lat, 'destination[longitude]': lng });
  return { app: `lyft://ridetype?${ride}`, web: `https://ride.lyft.com/u?${ride}` };
}

export const rideLinks = (service: RideService, school: Destination): RideLinks =>
  service === 'Uber' ? uberLinks(school) : lyftLinks(school);
