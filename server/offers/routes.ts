import type { Endpoint } from '../http/endpoint';

export const offerEndpoints: Endpoint[] = [];
