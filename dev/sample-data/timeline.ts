import {
  addDays,
  datesBetween,
  weekdayOf,
  type CalendarDate,
} from '@earlybell/domain/calendar-date';
import { availabilityRoutes } from '@earlybell/domain/contract/availability';
import { dispatchRoutes } from '@earlybell/domain/contract/dispatch';
import { offerRoutes } from '@earlybell/domain/contract/offers';
import { payrollRoutes } from '@earlybell/domain/contract/payroll';
import { dispatcher, substitutes } from './people';
import { sampleId } from './sample-id';
import { townTime } from './schools';
import { step, type Step } from './steps';
import { FRIDAY, isAnaAway, jobsStarting, type SampleJob } from './timetable';
import { DAYS_TO_APPROVE, workDay } from './work-day';

const DAYS_BACK = 14;
const DAYS_AHEAD = 21;

function booking({ school, postedOn, taker, takenOn, mishap, ...job }: SampleJob): Step[] {
  const { id: schoolId, startTime, endTime } = school;
  const params = { id: job.id };
  const body = { ...job, schoolId, startTime, endTime };
  const post = step(townTime(postedOn, '14:20'), dispatcher, dispatchRoutes.post, { body });
  if (mishap === 'unfilled') return [post];

  const accept = step(townTime(takenOn, '07:05'), taker, offerRoutes.accept, { params });
  if (mishap !== 'cancelled') return [post, accept];

  const dayBefore = townTime(addDays(job.date, -1), '16:10');
  const callOff = { params, body: { reason: 'The teacher is back sooner than expected.' } };
  return [post, accept, step(dayBefore, dispatcher, dispatchRoutes.cancel, callOff)];
}

const markAway = (date: CalendarDate): Step =>
  step(townTime(addDays(date, -DAYS_AHEAD), '19:00'), substitutes.ana, availabilityRoutes.mark, {
    params: { date },
  });

const sundayAfter = (friday: CalendarDate): CalendarDate => addDays(friday, 2);

const closePayPeriod = (endDate: CalendarDate): Step =>
  step(townTime(addDays(endDate, DAYS_TO_APPROVE), '10:00'), dispatcher, payrollRoutes.close, {
    body: { id: sampleId(`${endDate} pay period`), endDate },
  });

/** All that happens to the dates around today, in order. On `ownDates` the developer punches for Ana. */
export function timeline(today: CalendarDate, ownDates: CalendarDate[]): Step[] {
  const dates = datesBetween(addDays(today, -DAYS_BACK), addDays(today, DAYS_AHEAD));
  const work = (job: SampleJob): Step[] =>
    [job.date, ...job.moreDates]
      .filter((date) => job.taker !== substitutes.ana || !ownDates.includes(date))
      .flatMap((date) => workDay(job, date));

  return [
    ...dates.flatMap(jobsStarting).flatMap((job) => [...booking(job), ...work(job)]),
    ...dates.filter(isAnaAway).map(markAway),
    ...dates
      .filter((date) => weekdayOf(date) === FRIDAY)
      .map(sundayAfter)
      .map(closePayPeriod),
  ].sort((a, b) => a.at.localeCompare(b.at));
}
