import type { Endpoint } from '../http/endpoint';

export const assignmentEndpoints: Endpoint[] = [];
