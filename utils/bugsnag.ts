import Bugsnag, { type Client, type Config } from '@bugsnag/expo';

export const startBugsnag = (config: Config): Client => Bugsnag.start(config);
