import type { Endpoint } from '../http/endpoint';

export const accountEndpoints: Endpoint[] = [];
