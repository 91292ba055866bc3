import { email as emailField } from '@earlybell/domain/contract/fields';
import type { importFields } from '@earlybell/domain/contract/imports';
import { employeeDetails } from '@earlybell/domain/contract/roster';
import type { Employee } from '@earlybell/domain/contract/shapes';
import type { z } from 'zod';
import { checkSpelling } from './check-spelling';
import { BadRow, checkRow, excerpt, squeeze, withoutFiller, type FileFormat } from './file-format';
import { splitFullName } from './full-name';
import { readStatus, tellsStatus } from './roster-status';

/** What a row leaves empty stays as it is on the roster. */
export interface RosterRow extends z.output<typeof employeeDetails> {
  rosterStatus?: Employee['rosterStatus'];
}

type Field = keyof typeof importFields.roster;
type Cells = (field: Field) => string;

const PERSON = '(employee|empl?|ee|staff|sub|substitute|teacher|worker|person|personnel|associate)';
const NUMBER = '(id|identifier|no|nr|nbr|num|number|code)';
const titled = (pattern: string): RegExp => new RegExp(`^${PERSON}?(legal)?(${pattern})$`);

// As in "Work Contact: Work Email" and "Email - Primary Work".
const emailTitled = (kinds: string): RegExp =>
  titled(`(${kinds})*e?mail(address|addr|id)?(${kinds})*1?`);

// As in a closing line of "Total, 42" or "Count of employees: 42", or Sol’s for Solís.
const NO_NAME = /^\P{Letter}+$|: ?[\d,]+$|’s$/u;

function readEmployeeId(cell: string): string {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell)) {
    throw new BadRow(
      `A spreadsheet has shortened the employee ID to ${excerpt(cell)}. Format its column as text.`,
    );
  }
  // A program that takes the ID 10412 for an amount writes 10,412 or 10412.0.
  const [, digits] = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/.exec(cell) ?? [];
  return digits?.replaceAll(',', '') ?? withoutFiller(cell);
}

function readEmail(cell: string): string {
  const email = withoutFiller(cell).replace(/^mailto:|^[^<]*<([^<>]*)>$/i, '$1');
  if (!email || emailField.safeParse(email).success) return email;
  throw new BadRow(`“${excerpt(cell)}” is not an email address.`);
}

function readName(cell: Cells, title: Cells): { firstName: string; lastName: string } {
  const [firstName, lastName, fullName] = [cell('firstName'), cell('lastName'), cell('fullName')];
  // Beside a column of last names, a "Name" of one word is the first name.
  const nameIsFirst =
    title('lastName') && squeeze(title('fullName')) === 'name' && !/[ ,]/.test(fullName);
  if (nameIsFirst) return { firstName: firstName || fullName, lastName };
  return lastName ? { firstName, lastName } : splitFullName(fullName, firstName);
}

export const rosterFormat: FileFormat<Field, RosterRow> = {
  columnKinds: {
    employeeId: {
      titles: [
        new RegExp(`^${PERSON}${NUMBER}+$`),
        new RegExp(`^e?id${NUMBER}?$`),
        new RegExp(`^(badge|payroll|file|local|district|user)${NUMBER}$|^badge$`),
      ],
    },
    lastName: { titles: [titled('(name)?(last(name|nm)?|surname|familyname)|lname')] },
    firstName: { titles: [titled('(name)?(first(name|nm)?|given(names?)?)|forename|fname')] },
    fullName: {
      titles: [
        titled('(full|display|payroll)?name|(name)?last(name)?first(name)?(mi)?'),
        new RegExp(`^${PERSON}$`),
      ],
      holds: (cell) => !/^[^(]*\d/.test(cell),
    },
    email: {
      titles: [
        emailTitled('work(contact)?|business|company|primary|district|school'),
        emailTitled('personal|home|contact|preferred|primary|alternate'),
      ],
    },
    status: {
      titles: [
        titled('(employment|roster|position|work|hr|current)?status(code|description)?'),
        /^(is|currently)?(active|employed|enabled)(flag|status|yn|inactive|employee)?$/,
        /^(is)?(inactive|terminated)$/,
      ],
      holds: tellsStatus,
    },
  },

  lacks({ employeeId, lastName, fullName }) {
    if (employeeId === undefined) return 'employee ID';
    return (lastName ?? fullName) === undefined ? 'last name' : undefined;
  },

  readRow(cell, title) {
    const employeeId = readEmployeeId(cell('employeeId'));
    const email = readEmail(cell('email'));
    const name = readName(cell, title);
    if (NO_NAME.test(name.lastName)) {
      throw new BadRow(`“${excerpt(name.lastName)}” is not a last name.`);
    }
    checkSpelling(name.firstName, name.lastName);
    return {
      ...checkRow(employeeDetails, { employeeId, email, ...name }),
      rosterStatus: readStatus(cell('status'), title('status')),
    };
  },

  identity: { name: 'employee ID', of: ({ employeeId }) => employeeId.toLowerCase() },
};
