import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { messages, preferences } from '../db/schema';
import { lockEmployee } from './employee-rows';

/** For someone who asks dispatch to stop texting them. Only they can turn texts on again. */
export const stopTexts = (db: Database, personId: string): Promise<void> =>
  db.transaction(async (tx) => {
    await lockEmployee(tx, personId);
    await tx.update(preferences).set({ alertSms: false }).where(eq(preferences.personId, personId));
    await tx
      .delete(messages)
      .where(
        and(
          eq(messages.channel, 'sms'),
          eq(messages.status, 'pending'),
          eq(messages.personId, personId),
        ),
      );
  });
