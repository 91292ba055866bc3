import { coalesce } from '@earlybell/domain/coalesce';
import { LIVE_PATH, type LiveEvents } from '@earlybell/domain/contract/live';
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from '@/constants/server';
import { receiveOffer, withdrawOffer } from '@/hooks/api/offer-cache';
import { refresh, refreshStale } from '@/hooks/api/query-client';

const REST_MS = 1_000;
// After a server restart every phone reconnects, and they must not all fetch at once.
const CATCH_UP_WITHIN_MS = 5_000;

// A job's standing and its overlap note depend on the substitute's assignments.
const SCHEDULE = ['/assignments', '/unavailable', '/jobs'];
const BOARD = ['/dispatch/jobs', '/dispatch/days'];
const HOURS = ['/dispatch/timesheets'];

/** Refetches at once, then rests, so that a burst of changes costs a fetch a second. */
const throttledRefresh = (paths: string[]): (() => Promise<void>) =>
  coalesce(async () => {
    await refresh(...paths);
    await new Promise((resolve) => setTimeout(resolve, REST_MS));
  });

/** Keeps the cached data in step with the server. Returns a function that disconnects. */
export function connectLive(token: string): () => void {
  const socket: Socket<LiveEvents> = io(SERVER_URL || undefined, {
    path: LIVE_PATH,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  const refreshSchedule = throttledRefresh(SCHEDULE);
  const refreshBoard = throttledRefresh(BOARD);
  const refreshHours = throttledRefresh(HOURS);
  const refreshAll = (): void => void refreshStale(...SCHEDULE, ...BOARD, ...HOURS);

  let catchingUp: ReturnType<typeof setTimeout> | undefined;
  const catchUp = (): void => {
    clearTimeout(catchingUp);
    catchingUp = setTimeout(refreshAll, Math.random() * CATCH_UP_WITHIN_MS);
  };
  // The server turns away only an ended session, and the 401 of a fetch then leads to Sign In.
  const checkSession = (): void => {
    if (!socket.active) catchUp();
  };

  socket
    .on('offer', receiveOffer)
    .on('withdrawn', (postings) => {
      for (const { postingId, status } of postings) withdrawOffer(postingId, status);
    })
    .on('assignments', refreshSchedule)
    .on('board', () => Promise.all([refreshBoard(), refreshHours()]))
    .on('messages', refreshBoard)
    .on('catchUp', catchUp)
    .on('connect', catchUp)
    .on('disconnect', checkSession)
    .on('connect_error', checkSession);

  return () => {
    clearTimeout(catchingUp);
    socket.off().disconnect();
  };
}
