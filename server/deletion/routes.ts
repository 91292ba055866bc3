import type { Endpoint } from '../http/endpoint';

export const deletionEndpoints: Endpoint[] = [];
