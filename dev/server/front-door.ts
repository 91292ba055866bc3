import { once } from 'node:events';
import { createServer } from 'node:http';
import express, { type Router } from 'express';
import { createProxyServer, proxyUpgrade } from 'httpxy';
import { INBOX_PATH } from '../inbox/page';

type Service = 'api' | 'push' | 'metro';

interface FrontDoor {
  port: number;
  /** Left out, every address of this machine, so that a phone can reach it. */
  host?: string;
  /** Ports on loopback. */
  behind: Record<Service, number>;
  inbox: Router;
}

function serviceAt(path: string): Service {
  if (path.startsWith('/api/')) return 'api';
  return path.startsWith('/socket.io/') ? 'push' : 'metro';
}

/** Puts the server and the app on one origin, as they are in production. */
export async function openFrontDoor({ port, host, behind, inbox }: FrontDoor): Promise<void> {
  const targetOf = (path = ''): string => `http://127.0.0.1:${behind[serviceAt(path)]}`;
  const proxy = createProxyServer({ xfwd: true });

  const app = express()
    .use(INBOX_PATH, inbox)
    .use((request, response) =>
      proxy.web(request, response, { target: targetOf(request.url) }).catch(() => {
        if (response.headersSent) response.destroy();
        else response.status(503).set('Refresh', '2').send('Earlybell is starting…');
      }),
    );
  const http = createServer(app).on('upgrade', (request, socket, head) => {
    proxyUpgrade(targetOf(request.url), request, socket, head).catch(() => socket.destroy());
  });
  await once(http.listen(port, host), 'listening');
}
