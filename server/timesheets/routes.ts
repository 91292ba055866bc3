import type { Endpoint } from '../http/endpoint';

export const timesheetEndpoints: Endpoint[] = [];
