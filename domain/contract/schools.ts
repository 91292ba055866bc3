import { z } from 'zod';
import { byId, latitude, longitude, queryFlag, searchQuery, shortText } from './fields';
import type { Routes } from './route';
import { pageOf, school } from './shapes';

const dispatchSchool = school.extend({ retired: z.boolean() });
export type DispatchSchool = z.output<typeof dispatchSchool>;

export const schoolIdentity = z.object({
  name: shortText('Enter the school’s name.'),
  address: shortText('Enter the school’s address.'),
});

/** Without coordinates, or with null ones, a school is placed by its address. */
const newSchool = schoolIdentity.extend({ lat: latitude.nullish(), lng: longitude.nullish() });
export type NewSchool = z.output<typeof newSchool>;

const schoolChange = newSchool.extend({ retired: z.boolean('Use true or false.') }).partial();
export type SchoolChange = z.output<typeof schoolChange>;

export const schoolRoutes = {
  list: {
    method: 'GET',
    path: '/dispatch/schools',
    access: 'dispatcher',
    query: searchQuery.extend({ retired: queryFlag.default(false) }),
    answer: pageOf(dispatchSchool),
  },
  add: {
    method: 'POST',
    path: '/dispatch/schools',
    access: 'dispatcher',
    body: newSchool,
    answer: dispatchSchool,
  },
  change: {
    method: 'PATCH',
    path: '/dispatch/schools/:id',
    access: 'dispatcher',
    params: byId,
    body: schoolChange,
    answer: dispatchSchool,
  },
} satisfies Routes;

export type SchoolQuery = z.output<typeof schoolRoutes.list.query>;
