import { deletionStatuses, roles, rosterStatuses } from '@earlybell/domain/contract/shapes';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { folded } from '../search';
import { bothOrNeither, instant } from './columns';

export const role = pgEnum('role', roles);
export const rosterStatus = pgEnum('roster_status', rosterStatuses);
export const deletionStatus = pgEnum('deletion_status', deletionStatuses);

/** The roster. An entry becomes an account when it gains a password. */
export const employees = pgTable(
  'employees',
  {
    id: uuid().primaryKey().defaultRandom(),
    employeeId: text().notNull(),
    firstName: text(),
    lastName: text().notNull(),
    /** The address that dispatch vouches for. Registration must use it. */
    rosterEmail: text(),
    accountEmail: text(),
    email: text().generatedAlwaysAs(sql`coalesce(account_email, roster_email)`),
    phoneE164: text('phone_e164'),
    passwordHash: text(),
    registered: boolean()
      .notNull()
      .generatedAlwaysAs(sql`password_hash is not null`),
    role: role().notNull().default('substitute'),
    rosterStatus: rosterStatus().notNull().default('active'),
    createdAt: instant().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        folded(sql`coalesce(first_name, '') || ' ' || last_name || ' ' || employee_id`),
      ),
  },
  (table) => [
    uniqueIndex('employees_employee_id').on(sql`lower(${table.employeeId})`),
    uniqueIndex('employees_account_email').on(table.accountEmail),
    index('employees_by_name').on(sql`lower(${table.lastName})`, table.id),
    index('employees_search').using('gin', table.searchText.op('gin_trgm_ops')),
    check('employees_account_is_whole', bothOrNeither(table.accountEmail, table.passwordHash)),
    check('employees_email_is_lower_case', sql`${table.email} = lower(${table.email})`),
    check('employees_phone_is_e164', sql`${table.phoneE164} ~ '^[+][1-9][0-9]{1,14}$'`),
    check(
      'employees_active_dispatcher_has_email',
      sql`${table.role} = 'substitute' or ${table.rosterStatus} = 'inactive' or ${table.rosterEmail} is not null`,
    ),
  ],
);

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    personId: uuid()
      .notNull()
      .references(() => employees.id),
    requestedAt: instant().notNull(),
    status: deletionStatus().notNull().default('open'),
  },
  (table) => [
    index('deletion_requests_by_time').on(table.requestedAt, table.id),
    uniqueIndex('deletion_requests_one_open')
      .on(table.personId)
      .where(sql`${table.status} = 'open'`),
  ],
);
