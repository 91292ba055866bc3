import { boardRoutes } from '@earlybell/domain/contract/board';
import { dispatchRoutes } from '@earlybell/domain/contract/dispatch';
import { unavailableAmong } from '../availability/free-dates';
import { endpoint } from '../http/endpoint';
import { assignJob } from './assign-job';
import { listJobs, readJobRecord } from './board';
import { cancelDate, cancelJob } from './cancel-job';
import { listSchoolsWithJobs, summariseDay } from './day-summary';
import { editJob } from './edit-job';
import { changeJobs } from './job-change';
import { lastTimesAt } from './last-times';
import { postJob } from './post-job';
import { releaseJob } from './release-job';
import { listUnreached } from './unreached';
import { countReach, listCandidates } from './who-could-work';

export const dispatchEndpoints = [
  endpoint(dispatchRoutes.post, (call) => changeJobs(call, (change) => postJob(change, call.body))),
  endpoint(dispatchRoutes.edit, (call) =>
    changeJobs(call, (change) => editJob(change, call.params.id, call.body)),
  ),
  endpoint(dispatchRoutes.cancel, (call) =>
    changeJobs(call, (change) => cancelJob(change, call.params.id, call.body)),
  ),
  endpoint(dispatchRoutes.release, (call) =>
    changeJobs(call, (change) => releaseJob(change, call.params.id, call.body)),
  ),
  endpoint(dispatchRoutes.assign, (call) =>
    changeJobs(call, (change) => assignJob(change, call.params.id, call.body)),
  ),
  endpoint(dispatchRoutes.snowDay, (call) =>
    changeJobs(call, (change) => cancelDate(change, call.body)),
  ),

  endpoint(boardRoutes.jobs, ({ context, query }) => listJobs(context, query)),
  endpoint(boardRoutes.job, ({ context, params }) => readJobRecord(context, params.id)),
  endpoint(boardRoutes.candidates, ({ context, params, query }) =>
    listCandidates(context, params.id, query),
  ),
  endpoint(boardRoutes.day, ({ context, params }) => summariseDay(context, params.date)),
  endpoint(boardRoutes.daySchools, ({ context, params, query }) =>
    listSchoolsWithJobs(context, params.date, query),
  ),
  endpoint(boardRoutes.unreached, ({ context, params, query }) =>
    listUnreached(context, params.date, query),
  ),
  endpoint(boardRoutes.reach, ({ context, query }) => countReach(context, query)),
  endpoint(boardRoutes.lastTimes, ({ context, params }) => lastTimesAt(context, params.id)),
  endpoint(boardRoutes.unavailable, async ({ context, query }) => ({
    dates: await unavailableAmong(context.db, query.personId, query.dates),
  })),
];
