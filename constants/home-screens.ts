import type { Role } from '@earlybell/domain/contract/shapes';

export const homeScreens: Record<Role, string> = { substitute: '/jobs', dispatcher: '/dispatch' };
