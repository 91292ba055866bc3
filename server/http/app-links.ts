import { linkedScreens } from '@earlybell/domain/app-links';
import { notFound } from '@earlybell/domain/refusal';
import { Router } from 'express';
import type { Settings } from '../settings';

/** The files under `/.well-known` that let iOS and Android open this server's links in the app. */
export function appLinks({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS }: Settings): Router {
  const router = Router();
  const serve = (path: string, file: object): Router =>
    router.get(path, (_request, response) => response.json(file));

  if (APPLE_TEAM_ID) {
    const components = linkedScreens.map((screen) => ({ '/': `${screen}*` }));
    serve('/apple-app-site-association', {
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    });
  }
  if (ANDROID_CERT_FINGERPRINTS) {
    serve('/assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
  // Otherwise the web app's page would answer in a missing file's place.
  return router.use(() => {
    throw notFound('file');
  });
}
