import { and, eq } from 'drizzle-orm';
import { endSessions } from '../accounts/sessions';
import type { Context } from '../context';
import { deletionRequests, messages, preferences } from '../db/schema';
import { lockEmployee } from '../roster/employee-rows';

/** Asking again while a request is open makes no second one. */
export const requestDeletion = ({ db, clock }: Context, personId: string): Promise<void> =>
  db.transaction(async (tx) => {
    await lockEmployee(tx, personId);
    await tx
      .insert(deletionRequests)
      .values({ personId, requestedAt: clock.now() })
      .onConflictDoNothing();
    await tx
      .update(preferences)
      .set({ alertPush: false, alertSms: false, alertEmail: false })
      .where(eq(preferences.personId, personId));
    await tx
      .delete(messages)
      .where(
        and(
          eq(messages.personId, personId),
          eq(messages.kind, 'job_alert'),
          eq(messages.status, 'pending'),
        ),
      );
    await endSessions(tx, personId);
  });
