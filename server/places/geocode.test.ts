import { milesBetween } from '@earlybell/domain/distance';
import { expect, test } from 'vitest';
import { serverPerFile } from '../../test/support/server-per-file';
import { findPlace } from './geocode';

const server = serverPerFile();

test.each([
  ['60201', 'Evanston, IL 60201'],
  ['1603 Orrington Ave, Evanston, IL 60201', 'Evanston, IL 60201'],
  ['1603 Orrington Ave, Evanston, IL 60201-3841, USA', 'Evanston, IL 60201'],
  ['Evanston IL 60201 Apt 4', 'Evanston, IL 60201'],
  ['10001 Elm St, Evanston, IL 60201', 'Evanston, IL 60201'],
  ['10001 Elm St, Evanston, IL', 'Evanston, IL'],
  ['Apt 4, 10001 Elm St, Evanston, IL', 'Evanston, IL'],
  ['PO Box 10001, Evanston, IL', 'Evanston, IL'],
  ['Evanston, IL 00000', 'Evanston, IL'],
  ['evanston illinois, United States', 'Evanston, IL'],
  ['St. Louis, Missouri', 'Saint Louis, MO'],
  ['12 Main St Ft Worth TX U.S.A.', 'Fort Worth, TX'],
  ['Charleston, West Virginia', 'Charleston, WV'],
  ['Washington, D.C.', 'Washington, DC'],
  ['500 Oak Ave North, Chicago, IL', 'Chicago, IL'],
  ['North Chicago, IL', 'North Chicago, IL'],
  ['Española, NM', 'Espanola, NM'],
  ['New York City, NY', 'New York, NY'],
  ['Canton Twp, Mich.', 'Canton, MI'],
  ['Colorado Spgs CO', 'Colorado Springs, CO'],
  ['The Bronx, NY', 'Bronx, NY'],
  ['Orrington Ave Evanston Ill.', 'Evanston, IL'],
  ['Evanston, Cook County, Illinois, United States', 'Evanston, IL'],
  ['1603 Orrington Ave, Evanston, IL, Apt. 4B', 'Evanston, IL'],
  ['1603 Orrington Ave, Evanston 60201 #4', 'Evanston, IL 60201'],
  ['1603 Orrington Ave, 2nd floor 60201', 'Evanston, IL 60201'],
  ['1603 Orrington Ave 60201 Evanston', 'Evanston, IL 60201'],
  ['６０２０１', 'Evanston, IL 60201'],
  ['Lot 10001, Evanston, IL', 'Evanston, IL'],
  ['45 Elm St Windsor CT', 'Windsor, CT'],
])('%s is understood as %s', (address, label) => {
  expect(findPlace(address)?.label).toBe(label);
});

test.each([
  '10001 Elm St',
  'PO Box 10001',
  'Springfield',
  'Nowhere, IL',
  '00000',
  'USA',
  ',',
  '45 Windsor Ct',
  '12 County Road 10001',
  '41.88183, -87.60201',
  'Mt Lebanon, PA',
])('%s cannot be placed', (address) => expect(findPlace(address)).toBeUndefined());

test('a substitute or a dispatcher can place an address, and nobody else', async () => {
  const address = { address: 'Evanston, IL' };
  for (const account of [await server.addSubstitute(), await server.addDispatcher()]) {
    const { body } = await account.post('/geocode', address);
    expect(milesBetween(body, { lat: 42.047, lng: -87.688 })).toBeLessThan(2);
  }
  expect(await server.anyone.post('/geocode', address)).toMatchObject({ status: 401 });
});

test('what cannot be placed is refused with a request for the ZIP', async () => {
  const ana = await server.addSubstitute();
  expect(await ana.post('/geocode', { address: '10001 Elm St' })).toMatchObject({
    status: 400,
    body: { error: 'address_not_found', message: expect.stringContaining('ZIP') },
  });
});
