import { daysToAccept, firstOverlap, overlapRefusal, standingOf } from '@earlybell/domain/accept';
import { availabilityRoutes } from '@earlybell/domain/contract/availability';
import { offerRoutes, type Filter, type OfferDetail } from '@earlybell/domain/contract/offers';
import { distanceRange } from '@earlybell/domain/contract/preferences';
import { ruleRefusal } from '@earlybell/domain/refusal';
import { substituteToday } from '@earlybell/domain/school-time';
import { bookedFor, findById, milesTo, type JobRecord, type Person, type Records } from './records';
import { handle, onePage } from './router';

function filtersHiding(job: JobRecord, me: Person) {
  const { maxDistanceMiles, subjects } = me.preferences;
  const hides = {
    distance: (milesTo(job, me) ?? Infinity) > maxDistanceMiles,
    subject: subjects.length > 0 && !subjects.includes(job.subject),
    availability: me.unavailableDates.has(job.date),
  };
  return Object.entries(hides).flatMap(([filter, hidden]) => (hidden ? filter : []));
}

export function jobHandlers(records: Records) {
  const viewpointOf = (me: Person) => ({ personId: me.id, now: records.now() });
  const assignedDates = (me: Person) => bookedFor(records, me).map((job) => job.date);

  const openJobs = (me: Person, hiddenOnlyBy: Filter | '' = '') =>
    records.jobs
      .filter((job) => standingOf([job], viewpointOf(me)).standing === 'open')
      .filter((job) => filtersHiding(job, me).join() === hiddenOnlyBy);

  const findJob = (id: string) => findById(records.jobs, id, 'job');

  const toOffer = (job: JobRecord, me: Person): OfferDetail => ({
    ...job,
    ...standingOf([job], viewpointOf(me)),
    distanceMiles: milesTo(job, me),
    overlapDate: (!job.holderId && firstOverlap([job], bookedFor(records, me))?.date) || null,
    unavailableDates: me.unavailableDates.has(job.date) ? [job.date] : [],
  });

  return [
    handle(offerRoutes.list, ({ me, query }) =>
      onePage(
        openJobs(me, query.onUnavailableDates ? 'availability' : '')
          .map((job) => toOffer(job, me))
          .sort(
            (a, b) => a.distanceMiles! - b.distanceMiles! || a.startsAt.localeCompare(b.startsAt),
          ),
      ),
    ),

    handle(offerRoutes.missing, ({ me }) => ({
      ...me.preferences,
      hasHomeBase: me.preferences.homeLat !== null,
      widerMiles: distanceRange.max,
      listed: openJobs(me).length,
      hiddenBy: {
        distance: openJobs(me, 'distance').length,
        subject: openJobs(me, 'subject').length,
        availability: openJobs(me, 'availability').length,
        school: 0,
      },
    })),

    handle(offerRoutes.detail, ({ me, params }) => toOffer(findJob(params.id), me)),

    handle(offerRoutes.accept, ({ me, params }) => {
      const job = findJob(params.id);
      const unavailableDates = [...me.unavailableDates];
      const days = daysToAccept([job], { ...viewpointOf(me), unavailableDates });
      if (firstOverlap(days, bookedFor(records, me))) throw overlapRefusal(job.date, 'your');
      for (const day of days) {
        Object.assign(day, { status: 'filled', holderId: me.id, acceptedAt: records.now() });
      }
      return toOffer(job, me);
    }),

    handle(availabilityRoutes.list, ({ me, query: { from, to } }) => {
      const inRange = (date: string) => (!from || from <= date) && (!to || date <= to);
      return {
        ...onePage([...me.unavailableDates].filter(inRange).sort()),
        assignedDates: assignedDates(me).filter(inRange),
      };
    }),

    handle(availabilityRoutes.mark, ({ me, params: { date } }) => {
      if (date < substituteToday(records.now(), me.preferences.homeTimeZone)) {
        throw ruleRefusal('past_date', 'That date has passed.');
      }
      if (assignedDates(me).includes(date)) {
        throw ruleRefusal('assigned', 'You have an assignment that day.');
      }
      me.unavailableDates.add(date);
    }),

    handle(availabilityRoutes.free, ({ me, params }) => me.unavailableDates.delete(params.date)),
  ];
}
