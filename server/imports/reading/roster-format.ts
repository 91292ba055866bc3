import { email as emailField } from '@earlybell/domain/contract/fields';
import type { importFields } from '@earlybell/domain/contract/imports';
import { employeeDetails } from '@earlybell/domain/contract/roster';
import type { Employee } from '@earlybell/domain/contract/shapes';
import type { z } from 'zod';
import { BadRow, checkRow, excerpt, squeeze, withoutFiller, type FileFormat } from './file-format';
import { splitFullName } from './full-name';

/** What a row leaves empty stays as it is on the roster. */
export interface RosterRow extends z.output<typeof employeeDetails> {
  rosterStatus?: Employee['rosterStatus'];
}

const PERSON = '(employee|empl?|ee|staff|sub|substitute|teacher|worker|person|personnel|associate)';
const NUMBER = '(id|identifier|no|nr|nbr|num|number|code)';
const titled = (pattern: string): RegExp => new RegExp(`^${PERSON}?(legal)?(${pattern})$`);

const YES = /^(yes|y|true|1)$/;
const NO = /^(no|n|false|0)$/;
const ACTIVE =
  /^(active.*|a|act|current|employed|enabled|(re)?hired?|available|working|(full|part)time|oncall)$/;
const INACTIVE =
  /^((in|not|non)active.*|i|term|termed|terminated.*|resigned|retired|separated|former|left|quit|dismissed|disabled|deactivated|archived|suspended|deceased|(on)?leave.*|loa|donotuse)$/;

function readStatus(cell: string, title: string): RosterRow['rosterStatus'] {
  if (cell === '') return undefined;
  const word = squeeze(cell);
  // Under "Terminated?", a yes means the opposite.
  const [meansActive, meansInactive] = /inactive|term/.test(squeeze(title)) ? [NO, YES] : [YES, NO];
  if (ACTIVE.test(word) || meansActive.test(word)) return 'active';
  if (INACTIVE.test(word) || meansInactive.test(word)) return 'inactive';
  throw new BadRow(`The status “${excerpt(cell)}” is unclear. Use Active or Inactive.`);
}

export const rosterFormat: FileFormat<keyof typeof importFields.roster, RosterRow> = {
  columnKinds: {
    employeeId: {
      titles: [
        new RegExp(`^${PERSON}${NUMBER}+$`),
        new RegExp(`^e?id${NUMBER}?$`),
        new RegExp(`^(badge|payroll|file|local|district|user)${NUMBER}$|^badge$`),
      ],
    },
    lastName: { titles: [titled('last(name|nm)?|surname|familyname|lname|namelast')] },
    firstName: { titles: [titled('first(name|nm)?|given(name)?|forename|fname|namefirst')] },
    fullName: {
      titles: [
        titled('(full|display|payroll)?name|(name)?last(name)?first(name)?(mi)?'),
        new RegExp(`^${PERSON}$`),
      ],
      holds: (cell) => !/\d/.test(cell),
    },
    email: {
      titles: [
        titled('(work|business|primary|district|school)?e?mail(address|addr|id)?1?'),
        titled('(personal|home|contact|preferred)e?mail(address)?'),
      ],
    },
    status: {
      titles: [
        titled('(employment|roster|position|work|hr|current)?status(code|description)?'),
        /^(is|currently)?(active|employed|enabled)(flag|status|yn|inactive|employee)?$/,
        /^(is)?(inactive|terminated)$/,
      ],
    },
  },

  lacks({ employeeId, lastName, fullName }) {
    if (employeeId === undefined) return 'employee ID';
    return (lastName ?? fullName) === undefined ? 'last name' : undefined;
  },

  readRow(cell, title) {
    const employeeId = cell('employeeId');
    if (/^\d([.,]\d+)?E\+\d+$/i.test(employeeId)) {
      throw new BadRow(
        `A spreadsheet has shortened the employee ID to ${excerpt(employeeId)}. Format its column as text.`,
      );
    }
    const email = withoutFiller(cell('email'));
    if (email && !emailField.safeParse(email).success) {
      throw new BadRow(`“${excerpt(email)}” is not an email address.`);
    }
    const name = cell('lastName')
      ? { firstName: cell('firstName'), lastName: cell('lastName') }
      : splitFullName(cell('fullName'), cell('firstName'));
    // As in a closing line of "Total, 42".
    if (/^\P{Letter}+$/u.test(name.lastName)) {
      throw new BadRow(`“${excerpt(name.lastName)}” is not a last name.`);
    }
    return {
      ...checkRow(employeeDetails, { employeeId, email, ...name }),
      rosterStatus: readStatus(cell('status'), title('status')),
    };
  },

  identity: { name: 'employee ID', of: ({ employeeId }) => employeeId.toLowerCase() },
};
