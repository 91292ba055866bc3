import Bugsnag, { type Client, type Config } from '@bugsnag/browser';

export const startBugsnag = (config: Config): Client =>
  Bugsnag.start({ ...config, generateAnonymousId: false, trackInlineScripts: false });
