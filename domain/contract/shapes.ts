// The answers that several routes share.
import { z } from 'zod';

export const roles = ['substitute', 'dispatcher'] as const;
export const rosterStatuses = ['active', 'inactive'] as const;
/** In the order that the board lists them, which is how the database sorts them too. */
export const jobStatuses = ['open', 'filled', 'completed', 'cancelled'] as const;
export const jobActions = [
  'posted',
  'accepted',
  'assigned',
  'changed',
  'released',
  'reopened',
  'cancelled',
] as const;
export const punchTypes = ['in', 'out'] as const;
export const punchSources = ['device', 'dispatcher_edit'] as const;
export const timesheetStatuses = ['pending', 'approved'] as const;
export const deletionStatuses = ['open', 'done'] as const;
export const channels = ['push', 'sms', 'email'] as const;
export const noticeKinds = ['cancelled', 'released', 'assigned', 'retimed'] as const;

/** The most pressing first. */
export const flagNames = [
  'missing_punch_out',
  'no_punches',
  'disputed',
  'conflict',
  'late_punch_out',
  'off_site',
  'off_schedule',
  'sent_late',
] as const;

export type Role = (typeof roles)[number];
export type JobStatus = (typeof jobStatuses)[number];
export type JobAction = (typeof jobActions)[number];
export type Channel = (typeof channels)[number];
export type NoticeKind = (typeof noticeKinds)[number];
export type Flag = (typeof flagNames)[number];

export const failure = z.object({
  error: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Failure = z.output<typeof failure>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** An answer sent as a `text/csv` download. */
export const csvFile = z.object({ fileName: z.string(), text: z.string() });
export type CsvFile = z.output<typeof csvFile>;

export const employee = z.object({
  id: z.string(),
  employeeId: z.string(),
  firstName: z.string().nullable(),
  lastName: z.string(),
  email: z.string().nullable(),
  phoneE164: z.string().nullable(),
  role: z.enum(roles),
  rosterStatus: z.enum(rosterStatuses),
  registered: z.boolean(),
});
export type Employee = z.output<typeof employee>;

export const school = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  /** The position is the centre of the school's ZIP: good for distance, not for directions. */
  approximate: z.boolean(),
});
export type School = z.output<typeof school>;

export const job = z.object({
  id: z.string(),
  /** The id of the first day, which all days of a multi-day job share. */
  postingId: z.string(),
  school,
  subject: z.string(),
  grade: z.string(),
  date: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  notes: z.string(),
  status: z.enum(jobStatuses),
  cancelReason: z.string().nullable(),
});
export type Job = z.output<typeof job>;

const substituteJob = job.extend({ distanceMiles: z.number().nullable() });

export const dispatchJob = job.extend({
  acceptedBy: employee.nullable(),
  acceptedAt: z.string().nullable(),
});
export type DispatchJob = z.output<typeof dispatchJob>;

/** A posting as a substitute is offered it: its first open day, with all the open ones. */
export const offer = substituteJob.extend({
  days: z.array(job.pick({ id: true, date: true, startTime: true, endTime: true })),
  /** The first of `days` that runs into one of the substitute's assignments. */
  overlapDate: z.string().nullable(),
  /** When it was posted, or last reopened. */
  openedAt: z.string(),
});
export type Offer = z.output<typeof offer>;

const punch = z.object({
  id: z.string(),
  type: z.enum(punchTypes),
  at: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  source: z.enum(punchSources),
  editReason: z.string().nullable(),
  counted: z.boolean(),
  receivedAt: z.string(),
  /** Made before dispatch's latest edit but received after it. The next edit clears this. */
  arrivedAfterEdit: z.boolean(),
});
export type Punch = z.output<typeof punch>;

const timesheet = z.object({
  minutesWorked: z.number(),
  status: z.enum(timesheetStatuses),
  flags: z.array(z.enum(flagNames)),
  editedAt: z.string().nullable(),
  editReason: z.string().nullable(),
  /** The substitute's "Hours wrong?" note, until dispatch edits or approves. */
  disputeNote: z.string().nullable(),
});
export type Timesheet = z.output<typeof timesheet>;

const hours = z.object({ punches: z.array(punch), timesheet });

export const assignment = hours.extend({
  job: substituteJob.extend({ cancellationSeen: z.boolean() }),
});
export type Assignment = z.output<typeof assignment>;

export const dispatchAssignment = hours.extend({
  job: dispatchJob.extend({ acceptedBy: employee }),
});
export type DispatchAssignment = z.output<typeof dispatchAssignment>;
