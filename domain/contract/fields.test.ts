import { expect, test } from 'vitest';
import { instant } from './fields';

test.each([
  '2027-03-09T14:00:00Z',
  '2027-03-09T14:00:00.000499+00:00',
  '2027-03-09T08:00-06:00',
  '2027-03-09T08:00:00-0600',
  '20270309T193000+0530',
])('%s is 8:00 in Chicago', (written) => {
  expect(instant.parse(written)).toBe('2027-03-09T14:00:00.000Z');
});

test.each(['2027-03-09', '2027-03-09T08:00:00', '2027-02-30T08:00:00Z', '2027-03-09T25:00:00Z'])(
  '%s is no instant',
  (written) => {
    expect(() => instant.parse(written)).toThrow('Enter an ISO 8601 time with its zone.');
  },
);
