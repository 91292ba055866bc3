import { io } from 'socket.io-client';
import type { PushGateway } from '../../hooks/push/push-gateway';

/** The app's end of the relay. Each push that arrives fires a local notification. */
export function localGateway(relayUrl: string): PushGateway {
  const relay = io(relayUrl, { transports: ['websocket'], autoConnect: false });
  let registered: string | undefined;

  return {
    register: async (token) => {
      if (token !== registered) {
        registered = token;
        relay.auth = { token };
        relay.disconnect().connect();
      }
      if (!relay.connected) await new Promise<void>((resolve) => relay.once('connect', resolve));
    },
    onReceive: (handler) => {
      relay.on('push', handler);
      return () => void relay.off('push', handler);
    },
  };
}
