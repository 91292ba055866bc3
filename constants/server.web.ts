/** The web app calls the server that served it. */
export const SERVER_URL = '';
