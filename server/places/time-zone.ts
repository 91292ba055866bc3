import type { Position } from '@earlybell/domain/distance';
import { find } from 'geo-tz';

export const timeZoneAt = ({ lat, lng }: Position): string => find(lat, lng)[0] ?? 'Etc/UTC';
