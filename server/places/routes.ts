import { placeRoutes } from '@earlybell/domain/contract/places';
import { endpoint } from '../http/endpoint';
import { geocode } from './geocode';

export const placeEndpoints = [
  endpoint(placeRoutes.geocode, async ({ body }) => geocode(body.address)),
];
