import type { Endpoint } from '../http/endpoint';

export const dispatchEndpoints: Endpoint[] = [];
