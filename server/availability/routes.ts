import type { Endpoint } from '../http/endpoint';

export const availabilityEndpoints: Endpoint[] = [];
