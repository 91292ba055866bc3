import type { RequestHandler } from 'express';
import helmet from 'helmet';

// Bugsnag's library picks one by the key. A build with no key calls neither.
const CRASH_REPORT_HOSTS = ['https://notify.bugsnag.com', 'https://notify.bugsnag.smartbear.com'];

export const securityHeaders = (): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page as it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", ...CRASH_REPORT_HOSTS],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
