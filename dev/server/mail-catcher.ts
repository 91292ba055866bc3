import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail extends Omit<ParsedMail, 'to'> {
  /** The envelope's recipients, with commas between them. */
  to: string;
}

export interface MailCatcher {
  url: string;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that delivers to a function. */
export async function startMailCatcher(deliver: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream)
        .then((mail) => deliver({ ...mail, to }))
        .then(() => done(), done);
    },
  });
  // A sender that is killed resets its connection, which is no fault of this server.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
