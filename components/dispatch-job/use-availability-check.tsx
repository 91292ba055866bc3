import type { CalendarDate } from '@earlybell/domain/calendar-date';
import type { Employee } from '@earlybell/domain/contract/shapes';
import { formatName } from '@earlybell/domain/format';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { fetchUnavailable } from '@/hooks/api/board';
import { formatSomeDates } from '@/utils/offer-text';

interface AvailabilityCheck {
  /** True if the person is available on all of the dates, or dispatch assigns them anyway. */
  mayAssign: (person: Employee, dates: CalendarDate[]) => Promise<boolean>;
  dialog: ReactNode;
}

/** An assignment clears the dates from the substitute's calendar, so dispatch is asked first. */
export function useAvailabilityCheck(): AvailabilityCheck {
  const [question, setQuestion] = useState<{ message: string; answer: (yes: boolean) => void }>();

  async function mayAssign(person: Employee, dates: CalendarDate[]): Promise<boolean> {
    const unavailable = await fetchUnavailable(person.id, dates);
    if (unavailable.length === 0) return true;
    const message = `${formatName(person)} is marked unavailable on ${formatSomeDates(unavailable)}. Assigning this job clears that from their calendar.`;
    const yes = await new Promise<boolean>((answer) => setQuestion({ message, answer }));
    setQuestion(undefined);
    return yes;
  }

  const dialog = question && (
    <ConfirmDialog
      visible
      title="Marked unavailable"
      message={question.message}
      confirmLabel="Assign anyway"
      onConfirm={() => question.answer(true)}
      onCancel={() => question.answer(false)}
    />
  );
  return { mayAssign, dialog };
}
