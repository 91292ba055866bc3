import { MS_PER_MINUTE } from '@earlybell/domain/instant';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  usePastAssignments,
  useUpcomingAssignments,
  useWeeklyHours,
} from '@/hooks/api/assignments';
import { useConfig } from '@/hooks/api/config';
import { sendPunches } from '@/hooks/punches/punch-queue';

const RESEND_MS = 10_000;
const history = { staleTime: 60 * MS_PER_MINUTE };

/** Whatever screen is open, keeps a day with no signal on the phone, and the punch queue moving. */
export function WorkDaySync(): null {
  useConfig();
  useUpcomingAssignments();
  usePastAssignments(history);
  useWeeklyHours(history);

  useEffect(() => {
    const sendIf = (ready: boolean): void => void (ready && sendPunches());
    const unsubscribes = [onlineManager.subscribe(sendIf), focusManager.subscribe(sendIf)];
    const timer = setInterval(sendPunches, RESEND_MS);
    void sendPunches();
    return () => {
      clearInterval(timer);
      for (const unsubscribe of unsubscribes) unsubscribe();
    };
  }, []);

  return null;
}
