import type { Employee, Role } from '@earlybell/domain/contract/shapes';
import type { StatusTone } from '@/constants/theme';

export const roleNames: Record<Role, string> = {
  substitute: 'Substitute',
  dispatcher: 'Dispatcher',
};

export const formatRoleAndId = ({ role, employeeId }: Employee): string =>
  `${roleNames[role]} · ID ${employeeId}`;

export function standingOf({ rosterStatus, registered }: Employee): {
  label: string;
  tone: StatusTone;
} {
  if (rosterStatus === 'inactive') return { label: 'Inactive', tone: 'neutral' };
  return registered
    ? { label: 'Registered', tone: 'success' }
    : { label: 'Not registered', tone: 'warning' };
}
