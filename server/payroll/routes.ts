import type { Endpoint } from '../http/endpoint';

export const payrollEndpoints: Endpoint[] = [];
