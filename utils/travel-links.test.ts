import { expect, test } from 'vitest';
import { directionsLink, rideLinks, rideServicesTo } from './travel-links';

const school = {
  name: 'Lewis & Clark',
  address: '1 Elm St #2, Chicago',
  lat: 41.7448,
  lng: -87.5502,
  approximate: false,
};
const placedByZip = { ...school, approximate: true };
const ADDRESS = '1%20Elm%20St%20%232%2C%20Chicago';

const dropOf = (link: string) => JSON.parse(new URL(link).searchParams.get('drop[0]')!);

test.each([
  ['ios', 'https://maps.apple.com/?daddr=', '41.7448,-87.5502'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=', '41.7448%2C-87.5502'],
  ['web', 'https://www.google.com/maps/dir/?api=1&destination=', '41.7448%2C-87.5502'],
])(
  'directions on %s lead to the school, and never to its ZIP’s centre',
  (platform, maps, point) => {
    expect(directionsLink(school, platform)).toBe(maps + point);
    expect(directionsLink(placedByZip, platform)).toBe(maps + ADDRESS);
  },
);

test('an Uber ride has the school’s position, name and address filled in', () => {
  const { app, web } = rideLinks('Uber', school);
  expect(app).toBe(
    'uber://?action=setPickup&pickup=my_location&dropoff[latitude]=41.7448&dropoff[longitude]=-87.5502' +
      `&dropoff[nickname]=Lewis%20%26%20Clark&dropoff[formatted_address]=${ADDRESS}`,
  );
  expect(web).toMatch(/^https:\/\/m\.uber\.com\/looking\?drop\[0\]=/);
  expect(dropOf(web)).toEqual({
    latitude: 41.7448,
    longitude: -87.5502,
    addressLine1: school.name,
    addressLine2: school.address,
  });
});

test('a Lyft ride has the school’s position filled in', () => {
  const ride = 'id=lyft&destination[latitude]=41.7448&destination[longitude]=-87.5502';
  expect(rideLinks('Lyft', school)).toEqual({
    app: `lyft://ridetype?${ride}`,
    web: `https://ride.lyft.com/u?${ride}`,
  });
});

test('a ride to a school placed by its ZIP goes by address, so Lyft is not offered', () => {
  const { app, web } = rideLinks('Uber', placedByZip);
  expect(app).not.toMatch(/latitude|longitude/);
  expect(app).toContain(ADDRESS);
  expect(dropOf(web)).toEqual({ addressLine1: school.name, addressLine2: school.address });
  expect(rideServicesTo(placedByZip)).toEqual(['Uber']);
  expect(rideServicesTo(school)).toEqual(['Uber', 'Lyft']);
});
