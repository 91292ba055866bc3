import { randomUUID } from 'node:crypto';
import { chicagoTime, HOME, TODAY } from '../support/chicago';
import { FREE_DAY, type Agency } from './agency';
import { bare, page, type Examples } from './example';

const preferences = ({ school }: Agency) => ({
  body: {
    subjects: ['Math'],
    maxDistanceMiles: 10,
    homeLat: HOME.lat,
    homeLng: HOME.lng,
    homeLabel: 'Near Broadview',
    alertPush: true,
    alertSms: true,
    alertEmail: true,
    weekdaysOff: [7],
    quietHours: { from: '22:00', until: '05:00' },
    hiddenSchoolIds: [school.id],
  },
});

export const forSignedIn: Examples = {
  'GET /me': bare,
  'PATCH /me': () => ({ body: { firstName: 'Anita', phone: '(312) 555-0142' } }),
  'POST /signout': bare,
  'POST /deletion-requests': bare,
  'GET /preferences': bare,
  'PUT /preferences': preferences,
  'PATCH /preferences': preferences,
  'POST /geocode': () => ({ body: { address: 'Evanston, IL 60201' } }),
  'PUT /push-token': () => ({ body: { token: 'a-phone' } }),
  'DELETE /push-token': bare,
  'GET /jobs': () => ({ query: { ...page, onUnavailableDates: false } }),
  'GET /jobs/:id': ({ open }) => ({ params: { id: open.id } }),
  'GET /unavailable': () => ({ query: { ...page, from: TODAY, to: FREE_DAY } }),
  'GET /assignments': () => ({ query: { ...page, when: 'past' } }),
};

export const forSubstitutes: Examples = {
  'GET /jobs/missing': bare,
  'PUT /unavailable/:date': () => ({ params: { date: FREE_DAY } }),
  'DELETE /unavailable/:date': () => ({ params: { date: FREE_DAY } }),
  'PATCH /unavailable': () => ({ body: { dates: [FREE_DAY], unavailable: true } }),
  'GET /assignments/weeks': bare,
  'POST /assignments/dismiss-cancellations': ({ held }) => ({ body: { jobIds: [held.id] } }),
};

export const forTheFirstToAsk: Examples = {
  'POST /jobs/:id/accept': ({ held }) => ({ params: { id: held.id } }),
};

export const readByTheHolder: Examples = {
  'GET /assignments/:jobId': ({ held }) => ({ params: { jobId: held.id } }),
};

export const forTheHolder: Examples = {
  'POST /punches': ({ held }) => ({
    body: { id: randomUUID(), jobId: held.id, type: 'in', at: chicagoTime('07:55'), ...HOME },
  }),
  'PUT /assignments/:jobId/dispute': ({ worked }) => ({
    params: { jobId: worked.id },
    body: { note: 'I stayed until four.' },
  }),
};
