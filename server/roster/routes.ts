import type { Endpoint } from '../http/endpoint';

export const rosterEndpoints: Endpoint[] = [];
