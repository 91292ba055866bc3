import compression from 'compression';
import express, { Router } from 'express';

// Expo puts a content hash in the name of every file under these.
const HASHED_FOLDERS = ['/_expo', '/assets'];

/** Serves the exported web app. Any other page is one of its routes. */
export function webApp(folder: string): Router {
  const router = Router().use(compression());
  for (const hashed of HASHED_FOLDERS) {
    router.use(hashed, express.static(folder + hashed, { immutable: true, maxAge: '1y' }));
  }
  return router
    .use(HASHED_FOLDERS, (_request, response) => response.sendStatus(404))
    .use(express.static(folder))
    .get('/{*page}', (_request, response) => response.sendFile('index.html', { root: folder }));
}
