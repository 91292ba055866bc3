import { wallTimeAt } from '@earlybell/domain/school-time';
import { useMe } from '@/hooks/auth/use-me';
import { useNow } from '@/hooks/device/use-now';
import { deviceZone } from '@/utils/job-text';

export function useGreeting(): string {
  const { firstName } = useMe();
  const time = wallTimeAt(useNow(), deviceZone());
  const laterPart = time < '17:00' ? 'afternoon' : 'evening';
  const greeting = `Good ${time < '12:00' ? 'morning' : laterPart}`;
  return firstName ? `${greeting}, ${firstName}` : greeting;
}
