import type { Endpoint } from '../http/endpoint';

export const alertEndpoints: Endpoint[] = [];
