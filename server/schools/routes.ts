import type { Endpoint } from '../http/endpoint';

export const schoolEndpoints: Endpoint[] = [];
