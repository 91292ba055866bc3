// Who is connected to this process. Each socket is in a room for its person and one for their role.
import type { LiveEvents } from '@earlybell/domain/contract/live';
import { and, gt } from 'drizzle-orm';
import type { Server, Socket } from 'socket.io';
import { findCaller, idleCutoff, type Caller } from '../accounts/sessions';
import type { Context } from '../context';
import { isAnyOf } from '../db/conditions';
import { sessions } from '../db/schema';

type NoEvents = Record<string, never>;
export type Audience = Server<NoEvents, LiveEvents, NoEvents, Caller>;
type Connection = Socket<NoEvents, LiveEvents, NoEvents, Caller>;

export const connectionsOf = (audience: Audience): Connection[] => [
  ...audience.sockets.sockets.values(),
];

export async function closeEnded({ db, clock }: Context, connections: Connection[]): Promise<void> {
  if (connections.length === 0) return;
  const hashes = connections.map(({ data }) => data.sessionHash);
  const rows = await db
    .select({ hash: sessions.tokenHash })
    .from(sessions)
    .where(
      and(isAnyOf(sessions.tokenHash, hashes), gt(sessions.lastUsedAt, idleCutoff(clock.now()))),
    );
  const live = new Set(rows.map(({ hash }) => hash));
  for (const connection of connections) {
    if (!live.has(connection.data.sessionHash)) connection.disconnect(true);
  }
}

export function admitSignedIn(context: Context, audience: Audience): void {
  // A client gives up when it is refused, but tries again when its line drops.
  const dropLine = (connection: Connection) => (err: unknown) => {
    context.logger.warn({ err }, 'Could not check a live connection');
    connection.conn.close();
  };

  audience.use((connection, next) => {
    const token: unknown = connection.handshake.auth.token;
    findCaller(context, typeof token === 'string' ? token : '').then((caller) => {
      if (caller) connection.data = caller;
      next(caller ? undefined : new Error('no_session'));
    }, dropLine(connection));
  });

  audience.on('connection', (connection) => {
    void connection.join([connection.data.id, connection.data.role]);
    // The session may have ended during the handshake, when there was no socket to close.
    closeEnded(context, [connection]).catch(dropLine(connection));
  });
}
