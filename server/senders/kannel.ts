import type { SmsSender } from './senders';

const TIMEOUT_MS = 10_000;

/** Sends through Kannel's `sendsms`. The address holds a password, so no error repeats any of it. */
export function kannelSender(sendsmsUrl: string): SmsSender {
  return {
    async send({ to, text }) {
      const url = new URL(sendsmsUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(() => {
        throw new Error('The SMS gateway did not answer.');
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}.`);
    },
  };
}
