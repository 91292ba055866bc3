import type { Offer, Page } from '@earlybell/domain/contract/shapes';
import { spanOf } from '@earlybell/domain/school-time';
import type { InfiniteData } from '@tanstack/react-query';
import { beforeEach, expect, test } from 'vitest';
import { chicagoTime, HOME, TODAY, ZONE } from '@/test/support/chicago';
import { claimOffer, listedOffer, receiveOffer, withdrawOffer } from './offer-cache';
import { queryClient } from './query-client';

const LIST = ['jobs', {}, 'pages'];
const FETCHED_AT = 1_000;
const schedule = { date: TODAY, startTime: '08:00', endTime: '15:00' };

const offerAt = (distanceMiles: number): Offer => ({
  ...schedule,
  ...spanOf(schedule, ZONE),
  id: `job ${distanceMiles}`,
  postingId: `job ${distanceMiles}`,
  school: {
    ...HOME,
    id: 'school',
    name: 'Lakeview',
    address: '',
    timeZone: ZONE,
    approximate: false,
  },
  subject: 'Math',
  grade: 'Grade 7',
  notes: '',
  status: 'open',
  cancelReason: null,
  distanceMiles,
  days: [],
  overlapDate: null,
  openedAt: chicagoTime('06:00'),
});

const pagesOf = (...pages: number[][]) => ({
  pageParams: pages.map(String),
  pages: pages.map((miles) => ({ items: miles.map(offerAt), nextCursor: 'more' })),
});
const listedMiles = () =>
  queryClient
    .getQueryData<InfiniteData<Page<Offer>>>(LIST)
    ?.pages.map(({ items }) => items.map((offer) => offer.distanceMiles));

beforeEach(() => {
  queryClient.clear();
  queryClient.setQueryData(LIST, pagesOf([1, 3], [5, 7]), { updatedAt: FETCHED_AT });
});

test('an offer takes its place by distance once, unless a later page will bring it', () => {
  [2, 4, 4, 7, 9].map(offerAt).forEach(receiveOffer);
  expect(listedMiles()).toEqual([
    [1, 2, 3],
    [4, 5, 7],
  ]);
  expect(listedOffer('job 2').updatedAt).toBe(FETCHED_AT);
});

test('a withdrawn job leaves the list and closes its detail, but the winner keeps it', () => {
  const detail = listedOffer('job 3').detail!;
  const key = ['jobs', detail.id, {}];
  queryClient.setQueryData(key, detail);
  withdrawOffer(detail.postingId, 'filled');
  expect(listedMiles()).toEqual([[1], [5, 7]]);
  expect(queryClient.getQueryData(key)).toMatchObject({ standing: 'filled' });

  claimOffer({ ...detail, status: 'filled', standing: 'yours' });
  withdrawOffer(detail.postingId, 'filled');
  expect(queryClient.getQueryData(key)).toMatchObject({ standing: 'yours' });
});

test('an answer that was already on its way does not bring a taken job back', async () => {
  const fetching = queryClient.fetchQuery({
    queryKey: LIST,
    queryFn: async () => pagesOf([1, 2, 3]),
  });
  withdrawOffer('job 3', 'filled');
  await fetching;
  expect(listedMiles()).toEqual([[1, 2]]);
});
