import { once } from 'node:events';
import { createServer } from 'node:http';
import express, { type Router } from 'express';
import { createProxyServer, proxyUpgrade } from 'httpxy';
import { INBOX_PATH } from '../inbox/page';

interface FrontDoor {
  port: number;
  /** Left out, every address of this machine, so that a phone can reach it. */
  host?: string;
  apiPort: number;
  metroPort: number;
  inbox: Router;
}

const SERVER_PATHS = /^\/(api|\.well-known)\//;

/** Puts the server and the app on one origin, as they are in production. */
export async function openFrontDoor({
  port,
  host,
  apiPort,
  metroPort,
  inbox,
}: FrontDoor): Promise<void> {
  const targetOf = (path = ''): string =>
    `http://127.0.0.1:${SERVER_PATHS.test(path) ? apiPort : metroPort}`;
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
