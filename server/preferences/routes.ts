import type { Endpoint } from '../http/endpoint';

export const preferenceEndpoints: Endpoint[] = [];
