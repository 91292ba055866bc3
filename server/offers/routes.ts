import { offerRoutes } from '@earlybell/domain/contract/offers';
import { endpoint } from '../http/endpoint';
import { acceptJob } from './accept-job';
import { explainMissingJobs } from './explain-missing-jobs';
import { findOffer } from './find-offer';
import { listOffers } from './list-offers';

export const offerEndpoints = [
  endpoint(offerRoutes.list, ({ context, caller, query }) => listOffers(context, caller.id, query)),

  // Ahead of the detail, whose `:id` would take the word "missing".
  endpoint(offerRoutes.missing, ({ context, caller }) => explainMissingJobs(context, caller.id)),

  endpoint(offerRoutes.missingFor, ({ context, params }) => explainMissingJobs(context, params.id)),

  endpoint(offerRoutes.detail, ({ context, caller, params }) =>
    findOffer(context, caller.id, params.id),
  ),

  endpoint(offerRoutes.accept, ({ context, caller, params }) =>
    acceptJob(context, caller.id, params.id),
  ),
];
