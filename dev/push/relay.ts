import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import type { Push, PushSender } from '../../server/senders/senders';

interface RelayOptions {
  /** Sees every push, whether or not its phone is connected. */
  onPush?: (push: Push) => void;
}

export interface PushRelay {
  /** For the server's context, as `push`. */
  sender: PushSender;
  port: number;
  stop(): Promise<void>;
}

/** Stands in for a push service: carries each push to the open app that registered its token. */
export async function startPushRelay({ onPush }: RelayOptions = {}): Promise<PushRelay> {
  const http = createServer();
  const relay = new Server(http, { transports: ['websocket'], serveClient: false });
  relay.on('connection', (phone) => void phone.join(String(phone.handshake.auth.token)));
  await once(http.listen(0, '127.0.0.1'), 'listening');

  return {
    sender: {
      send: async ({ token, ...content }) => {
        relay.to(token).emit('push', content);
        onPush?.({ token, ...content });
      },
    },
    port: (http.address() as AddressInfo).port,
    stop: () => relay.close(),
  };
}
