import { toE164 } from '@earlybell/domain/phone';

export const callLink = (phone: string): string => `tel:${toE164(phone) ?? phone}`;

export function emailLink(address: string, employeeId?: string): string {
  const subject = employeeId ? `Earlybell: employee ID ${employeeId}` : 'Earlybell';
  return `mailto:${address}?subject=${encodeURIComponent(subject)}`;
}
