import { randomInt } from 'node:crypto';
import {
  accountRoutes,
  CODE_DIGITS,
  CODE_LIFE_MINUTES,
  type RegistrationBody,
} from '@earlybell/domain/contract/accounts';
import { alertRoutes } from '@earlybell/domain/contract/alerts';
import { deletionRoutes } from '@earlybell/domain/contract/deletion';
import { preferenceRoutes } from '@earlybell/domain/contract/preferences';
import { addMinutes } from '@earlybell/domain/instant';
import { sameLastName } from '@earlybell/domain/names';
import { Refusal, ruleRefusal } from '@earlybell/domain/refusal';
import { startSession, type Person, type Records } from './records';
import { handle } from './router';

function ensureActive(person: Person | undefined): Person {
  if (person?.rosterStatus === 'active') return person;
  throw new Refusal(403, 'not_active', 'Not an active employee – contact dispatch');
}

export function accountHandlers(records: Records) {
  const registrations = new Map<string, RegistrationBody & { code: string; expiresAt: string }>();

  function unregisteredEntry({ employeeId, lastName }: RegistrationBody) {
    const person = ensureActive(
      records.people.find(
        (entry) =>
          entry.employeeId.toLowerCase() === employeeId.toLowerCase() &&
          sameLastName(entry.lastName, lastName),
      ),
    );
    if (person.registered)
      throw ruleRefusal('already_registered', 'This ID already has an account.');
    return person;
  }

  return [
    handle(accountRoutes.register, ({ body }) => {
      unregisteredEntry(body);
      const registrationId = crypto.randomUUID();
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      const expiresAt = addMinutes(records.now(), CODE_LIFE_MINUTES);
      registrations.set(registrationId, { ...body, code, expiresAt });
      records.mails.push({ to: body.email, text: `Your code is ${code}.` });
      return { registrationId };
    }),

    handle(accountRoutes.verify, ({ body }) => {
      const sent = registrations.get(body.registrationId);
      if (sent?.code !== body.code || sent.expiresAt <= records.now()) {
        throw new Refusal(400, 'wrong_code', 'That code is wrong or has expired.');
      }
      registrations.delete(body.registrationId);
      const { email, password, phone: phoneE164 } = sent;
      const person = unregisteredEntry(sent);
      Object.assign(person, { email, password, phoneE164, registered: true });
      return startSession(records, person);
    }),

    handle(accountRoutes.signIn, ({ body }) => {
      const person = records.people.find(
        ({ email, password }) => email === body.email && password === body.password,
      );
      if (!person) throw new Refusal(401, 'wrong_credentials', 'Wrong email or password.');
      return startSession(records, ensureActive(person));
    }),

    handle(accountRoutes.signOut, ({ token }) => records.sessions.delete(token)),
    handle(accountRoutes.me, ({ me }) => me),
    handle(accountRoutes.editProfile, ({ me, body: { phone = me.phoneE164, ...name } }) =>
      Object.assign(me, name, { phoneE164: phone }),
    ),

    handle(preferenceRoutes.read, ({ me }) => me.preferences),
    handle(preferenceRoutes.save, ({ me, body }) => Object.assign(me.preferences, body)),
    handle(preferenceRoutes.change, ({ me, body }) => Object.assign(me.preferences, body)),

    // Nothing here sends alerts, so a token has nowhere to go.
    handle(alertRoutes.savePushToken, () => null),
    handle(alertRoutes.dropPushToken, () => null),

    handle(deletionRoutes.request, ({ me }) => {
      records.deletionRequests.push({
        id: crypto.randomUUID(),
        employee: me,
        requestedAt: records.now(),
        status: 'open',
      });
      Object.assign(me.preferences, { alertPush: false, alertSms: false, alertEmail: false });
      for (const [token, person] of records.sessions) {
        if (person === me) records.sessions.delete(token);
      }
    }),
  ];
}
