// An assignment as plain data, for tests of the rules that need no server.
import type { Assignment, Job, Punch } from '@earlybell/domain/contract/shapes';
import { applyPunch } from '@earlybell/domain/punches';
import { spanOf } from '@earlybell/domain/school-time';
import { chicagoTime, HOME, TODAY, ZONE } from './chicago';

export const NO_HOURS: Pick<Assignment, 'punches' | 'timesheet'> = {
  punches: [],
  timesheet: {
    minutesWorked: 0,
    status: 'pending',
    flags: [],
    editedAt: null,
    editReason: null,
    disputeNote: null,
  },
};

export const madePunch = (type: Punch['type'], time: string) => ({
  id: `${type} ${time}`,
  jobId: 'job',
  type,
  at: chicagoTime(time),
  lat: null,
  lng: null,
});

/** Today from 8:00 to 15:00 at a school at `HOME`. `punched` alternates in and out. */
export function workDay(punched: string[] = [], fields: Partial<Job> = {}) {
  const schedule = { date: TODAY, startTime: '08:00', endTime: '15:00', ...fields };
  const assigned: Assignment = {
    job: {
      id: 'job',
      postingId: 'job',
      school: {
        id: 'school',
        name: 'Lakeview Middle School',
        address: '4200 N Larch Ave',
        timeZone: ZONE,
        approximate: false,
        ...HOME,
      },
      subject: 'Math',
      grade: 'Grade 7',
      notes: '',
      status: 'filled',
      cancelReason: null,
      cancellationSeen: false,
      distanceMiles: 0,
      ...spanOf(schedule, ZONE),
      ...schedule,
    },
    ...NO_HOURS,
  };
  return punched
    .map((time, index) => madePunch(index % 2 === 0 ? 'in' : 'out', time))
    .reduce((day, punch) => applyPunch(day, punch, punch.at), assigned);
}
