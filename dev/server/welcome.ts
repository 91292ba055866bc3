import { renderUnicodeCompact } from 'uqr';
import { INBOX_PATH } from '../inbox/page';
import {
  dispatcher,
  emailOf,
  inactiveEntry,
  PASSWORD,
  substitutes,
  unregisteredEntry,
  type SamplePerson,
} from '../sample-data/people';
import { TOWN } from '../sample-data/schools';

interface Section {
  title: string;
  facts: Record<string, string>;
  note: string;
  qrCode?: string;
}

/** What a newcomer needs. The terminal and the inbox page both show it. */
export type Welcome = Section[];

const rosterEntry = ({ employeeId, lastName }: SamplePerson): string =>
  `ID ${employeeId}, last name ${lastName}`;

export const welcomeTo = (port: number, expoUrl: string): Welcome => [
  {
    title: 'Substitute',
    facts: {
      Open: `http://localhost:${port}`,
      Email: emailOf(substitutes.ana),
      Password: PASSWORD,
    },
    note: 'Ana has jobs to accept, past hours, and an assignment to punch into now.',
  },
  {
    title: 'Dispatcher',
    facts: { Open: `http://127.0.0.1:${port}`, Email: emailOf(dispatcher), Password: PASSWORD },
    note: 'Each address keeps its own sign-in, so two tabs let you be both at once.',
  },
  {
    title: 'Try Register',
    facts: {
      Active: rosterEntry(unregisteredEntry),
      Inactive: rosterEntry(inactiveEntry),
      'Home ZIP': TOWN.zip,
      Inbox: `http://localhost:${port}${INBOX_PATH}`,
    },
    note: `Every email, text and push lands in the inbox. The schools are around ${TOWN.name}.`,
  },
  {
    title: 'On a phone',
    facts: { 'Expo Go': expoUrl },
    note: 'Scan the code with a phone on the same network.',
    qrCode: expoUrl,
  },
];

export function welcomeText(welcome: Welcome): string {
  const sections = welcome.map(({ title, facts, note }) =>
    [title, ...Object.entries(facts).map(([name, value]) => name.padEnd(10) + value), note].join(
      '\n  ',
    ),
  );
  const codes = welcome.flatMap(({ qrCode }) => (qrCode ? renderUnicodeCompact(qrCode) : []));
  return ['', ...codes, ...sections, 'Earlybell is ready. Ctrl-C stops everything.\n'].join('\n\n');
}
