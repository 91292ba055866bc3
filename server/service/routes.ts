import { serviceRoutes } from '@earlybell/domain/contract/service';
import { sql } from 'drizzle-orm';
import { channelsSetUp } from '../context';
import { endpoint } from '../http/endpoint';

export const serviceEndpoints = [
  endpoint(serviceRoutes.health, async ({ context }) => {
    await context.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  }),

  endpoint(serviceRoutes.config, async ({ context }) => ({
    dispatch: { phone: context.settings.DISPATCH_PHONE, email: context.settings.DISPATCH_EMAIL },
    subjects: context.settings.SUBJECTS,
    grades: context.settings.GRADES,
    channels: channelsSetUp(context),
  })),
];
