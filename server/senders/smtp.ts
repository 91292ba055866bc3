import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import type { MailSender } from './senders';

const TIMEOUT_MS = 10_000;

export function smtpSender(settings: Settings, maxConnections: number): MailSender {
  const transport = createTransport(
    {
      url: settings.SMTP_URL,
      pool: true,
      maxConnections,
      // A mail whose connection dropped may have been delivered, and must not go twice.
      maxRequeues: 0,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: settings.MAIL_FROM, replyTo: settings.DISPATCH_EMAIL },
  );
  let checking: Promise<unknown> | undefined;
  return {
    send: async (mail) => void (await transport.sendMail(mail)),
    // A check opens a connection outside the pool, so those that coincide share one.
    check: async () => {
      checking ??= transport.verify().finally(() => (checking = undefined));
      await checking;
    },
    close: () => transport.close(),
  };
}
