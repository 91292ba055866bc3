import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A TCP proxy on loopback in front of PostgreSQL, which can fail as a network does. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const silenced = new WeakSet<Socket>();
  let state: 'passing' | 'refusing' | 'swallowing' = 'passing';

  function track(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
  }

  function forward(from: Socket, to: Socket) {
    from.on('close', () => silenced.has(from) || to.destroySoon()).pipe(to);
  }

  // Half open, so that a silenced line does not even answer a goodbye.
  const options = { allowHalfOpen: true, noDelay: true };
  const proxy = createServer(options, (client) => {
    track(client);
    if (state === 'refusing') return client.resetAndDestroy();
    if (state === 'swallowing') return client.resume();
    const database = track(connect({ ...options, host: hostname, port: Number(port || 5432) }));
    forward(client, database);
    forward(database, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const cut = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: url.href,
    /** Ends the open connections, and takes new ones. */
    cut,
    refuse() {
      state = 'refusing';
      cut();
    },
    /** The open connections stay dead for good, and neither end is told. */
    swallow() {
      state = 'swallowing';
      for (const socket of sockets) silenced.add(socket.unpipe().resume());
    },
    restore: () => void (state = 'passing'),
    stop() {
      proxy.close();
      cut();
    },
  };
}

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;
