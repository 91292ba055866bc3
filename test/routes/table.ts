// Who may call each route. It is written apart from the contract, so that each checks the other.
import { forDispatchers } from './dispatcher-examples';
import type { Examples } from './example';
import { forAnyone } from './open-examples';
import {
  forSignedIn,
  forSubstitutes,
  forTheFirstToAsk,
  forTheHolder,
  readByTheHolder,
} from './substitute-examples';

export const visitors = [
  'nobody',
  'deactivated',
  'expired',
  'anotherSubstitute',
  'ana',
  'dispatcher',
] as const;
export type Visitor = (typeof visitors)[number];

const rows = (examples: Examples, refused: Partial<Record<Visitor, number>>) =>
  Object.entries(examples).map(([route, example]) => ({ route, example, refused }));

const signedOut = { nobody: 401, deactivated: 401, expired: 401 };

/** `refused` has the status that each visitor is turned away with. Everyone else succeeds. */
export const table = [
  ...rows(forAnyone, {}),
  ...rows(forSignedIn, signedOut),
  ...rows(forSubstitutes, { ...signedOut, dispatcher: 403 }),
  ...rows(forTheFirstToAsk, { ...signedOut, dispatcher: 403, anotherSubstitute: 409 }),
  ...rows(readByTheHolder, { ...signedOut, dispatcher: 404, anotherSubstitute: 404 }),
  ...rows(forTheHolder, { ...signedOut, dispatcher: 403, anotherSubstitute: 404 }),
  ...rows(forDispatchers, { ...signedOut, ana: 403, anotherSubstitute: 403 }),
];
