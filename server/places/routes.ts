import type { Endpoint } from '../http/endpoint';

export const placeEndpoints: Endpoint[] = [];
