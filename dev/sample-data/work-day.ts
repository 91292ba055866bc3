// One day of a sample job, from the punch-in to the approval.
import { addDays, type CalendarDate } from '@earlybell/domain/calendar-date';
import { assignmentRoutes } from '@earlybell/domain/contract/assignments';
import type { Punch } from '@earlybell/domain/contract/shapes';
import { timesheetRoutes } from '@earlybell/domain/contract/timesheets';
import { minutesOf } from '@earlybell/domain/hours';
import { addMinutes, type Instant } from '@earlybell/domain/instant';
import { notFound } from '@earlybell/domain/refusal';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../server/context';
import { jobs } from '../../server/db/schema';
import { dispatcher } from './people';
import { sampleId } from './sample-id';
import { townTime } from './schools';
import { act, type Step } from './steps';
import type { Mishap, SampleJob } from './timetable';

export const DAYS_TO_APPROVE = 3;
// Over a week, so that each kind of flag is always on show, and some miss their pay period.
const DAYS_TO_SORT_OUT = 8;

const editReasons: Partial<Record<Mishap, string>> = {
  no_punch_out: 'No punch-out. The school office confirmed the time.',
  forgot_punch_in: 'Forgot to punch in. The sign-in sheet confirms the arrival.',
};

export function workDay({ id, school, taker, mishap }: SampleJob, date: CalendarDate): Step[] {
  const minutesSpare = Number.parseInt(sampleId(id + date).slice(0, 4), 16) % 12;
  const pair = {
    in: addMinutes(townTime(date, school.startTime), -minutesSpare),
    out: addMinutes(townTime(date, school.endTime), minutesSpare % 5),
  };

  // The server chooses the ids of a posting's later days.
  const onJob = (
    at: Instant,
    run: (context: Context, jobId: string) => Promise<unknown>,
  ): Step => ({
    at,
    run: async (context) => {
      const [day] = await context.db
        .select({ id: jobs.id })
        .from(jobs)
        .where(and(eq(jobs.postingId, id), eq(jobs.date, date), eq(jobs.acceptedBy, taker.id)));
      if (!day) throw notFound('assignment');
      return run(context, day.id);
    },
  });

  function punch(type: Punch['type'], at: Instant, sentAt = at): Step {
    const { lat, lng } = mishap === 'off_site' && type === 'out' ? taker.home : school;
    return onJob(sentAt, (context, jobId) =>
      act(context, taker, assignmentRoutes.punch, {
        body: { id: sampleId(jobId + type), jobId, type, at, lat, lng },
      }),
    );
  }

  const dispute = onJob(addMinutes(pair.out, 5), (context, jobId) =>
    act(context, taker, assignmentRoutes.dispute, {
      params: { jobId },
      body: { note: 'I forgot to punch in until the break. I was in the room before the bell.' },
    }),
  );

  const reviewedOn = addDays(date, mishap ? DAYS_TO_SORT_OUT : DAYS_TO_APPROVE);
  const review = onJob(townTime(reviewedOn, mishap ? '16:00' : '09:00'), async (context, jobId) => {
    const params = { jobId };
    const reason = mishap && editReasons[mishap];
    if (reason) {
      const { timesheet } = await act(context, dispatcher, timesheetRoutes.detail, { params });
      // The developer got there first.
      if (timesheet.editedAt || timesheet.status === 'approved') return;
      await act(context, dispatcher, timesheetRoutes.edit, {
        params,
        body: { pairs: [pair], reason },
      });
    }
    const body = { minutesWorked: minutesOf([pair]) };
    await act(context, dispatcher, timesheetRoutes.approve, { params, body });
  });

  switch (mishap) {
    case 'cancelled':
    case 'unfilled':
      return [];
    case 'no_punch_out':
      return [punch('in', pair.in), review];
    case 'forgot_punch_in':
      return [punch('in', addMinutes(pair.in, 130)), punch('out', pair.out), dispute, review];
    case 'no_signal':
      return [punch('in', pair.in, pair.out), punch('out', pair.out), review];
    default:
      return [punch('in', pair.in), punch('out', pair.out), review];
  }
}
