import { z } from 'zod';
import { shortText } from './fields';
import type { Routes } from './route';

const place = z.object({
  lat: z.number(),
  lng: z.number(),
  /** What was understood, such as "Evanston, IL 60201". */
  label: z.string(),
});
export type Place = z.output<typeof place>;

export const placeRoutes = {
  geocode: {
    method: 'POST',
    path: '/geocode',
    access: 'signedIn',
    body: z.object({ address: shortText('Enter an address or a ZIP code.') }),
    answer: place,
  },
} satisfies Routes;
