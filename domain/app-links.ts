/** The iOS bundle identifier and Android package, unless `APP_ID` names the employer's own. */
export const DEFAULT_APP_ID = 'app.earlybell';

/** A link that starts with one of these opens the installed app. Any other stays in the browser. */
export const linkedScreens = ['/jobs', '/assignments'];
