import type { Server as HttpServer } from 'node:http';
import { LIVE_PATH } from '@earlybell/domain/contract/live';
import { MS_PER_MINUTE } from '@earlybell/domain/instant';
import { Server } from 'socket.io';
import type { Context } from '../context';
import { admitSignedIn, closeEnded, connectionsOf, type Audience } from './audience';
import { listenForChanges } from './listen';
import { relayChange } from './relay-change';

// A client sends only its token.
const MOST_BYTES_IN = 1_000;

export interface Live {
  /** Closes the connections whose session is over. It also runs by itself, every minute. */
  checkSessions(): Promise<void>;
  stop(): Promise<void>;
}

export async function startLive(context: Context, http: HttpServer): Promise<Live> {
  const audience: Audience = new Server(http, {
    path: LIVE_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MOST_BYTES_IN,
  });
  admitSignedIn(context, audience);

  // One step at a time, so that "taken" never overtakes "new".
  let steps = Promise.resolve();
  const inTurn = (step: () => Promise<void>): Promise<void> =>
    (steps = steps.then(step).catch((err: unknown) => {
      context.logger.error({ err }, 'A live update failed');
      audience.emit('catchUp');
    }));
  const checkSessions = (): Promise<void> =>
    inTurn(() => closeEnded(context, connectionsOf(audience)));

  const stopListening = await listenForChanges(context, {
    onChange: (change) => void inTurn(() => relayChange(context, audience, change)),
    onListening: () => void checkSessions().then(() => audience.emit('catchUp')),
  });
  const timer = setInterval(checkSessions, MS_PER_MINUTE);

  return {
    checkSessions,
    stop: async () => {
      clearInterval(timer);
      audience.engine.close();
      await stopListening();
      await steps;
    },
  };
}
