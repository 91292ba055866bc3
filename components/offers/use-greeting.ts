import type { Instant } from '@earlybell/domain/instant';
import { wallTimeAt } from '@earlybell/domain/school-time';
import { useMe } from '@/hooks/auth/use-me';
import { useFromClock } from '@/hooks/device/use-now';
import { deviceZone } from '@/utils/job-text';

function greetingAt(now: Instant): string {
  const time = wallTimeAt(now, deviceZone());
  const laterPart = time < '17:00' ? 'afternoon' : 'evening';
  return `Good ${time < '12:00' ? 'morning' : laterPart}`;
}

export function useGreeting(): string {
  const { firstName } = useMe();
  const greeting = useFromClock(greetingAt);
  return firstName ? `${greeting}, ${firstName}` : greeting;
}
