// A punch's whole way from the tap to the server. Online or not, there is no other.
import { assignmentRoutes } from '@earlybell/domain/contract/assignments';
import type { Job, Punch } from '@earlybell/domain/contract/shapes';
import { toInstant } from '@earlybell/domain/instant';
import { Refusal } from '@earlybell/domain/refusal';
import { refreshAssignments, rememberAssignment } from '@/hooks/api/assignments';
import { saveCachedCopy } from '@/hooks/api/cached-copy';
import { callApi } from '@/hooks/api/client';
import { currentPosition } from '@/hooks/device/position';
import { store } from '@/store';
import {
  punchDropped,
  punchesFound,
  punchKept,
  type QueuedPunch,
} from '@/store/slices/punch-queue';
import { newId } from '@/utils/new-id';
import { erasePunch, readPunches, writePunch } from './stored-punches';
import { selectPersonId, selectWaiting } from './use-queued-punches';

const POSITION_WAIT_MS = 5_000;
// Any other failure says nothing about the punch itself, which is sent again later.
const FINAL_STATUSES = [400, 404, 409];

let sending = false;

async function keep(queued: QueuedPunch): Promise<void> {
  store.dispatch(punchKept(queued));
  await writePunch(queued).catch(() => store.dispatch(punchKept({ ...queued, unsaved: true })));
}

export async function dropPunch(queued: QueuedPunch): Promise<void> {
  // A punch left on disk is only found again, and the server takes it just once.
  await erasePunch(queued).catch(() => undefined);
  store.dispatch(punchDropped(queued.punch.id));
}

/** True once the server has taken the punch, or refused it for good. */
async function settle(queued: QueuedPunch): Promise<boolean> {
  try {
    const assignment = await callApi(assignmentRoutes.punch, { body: queued.punch });
    if (selectPersonId(store.getState()) === queued.personId) {
      await rememberAssignment(assignment);
      // At every moment a restart finds the punch in the queue or in the cached copy.
      await saveCachedCopy();
    }
    await dropPunch(queued);
  } catch (error) {
    if (!(error instanceof Refusal && FINAL_STATUSES.includes(error.status))) return false;
    await keep({ ...queued, refusal: error.message });
    void refreshAssignments();
  }
  return true;
}

/** Sends the punches of the person signed in, in order and one at a time. */
export async function sendPunches(): Promise<void> {
  const personId = selectPersonId(store.getState());
  if (!personId) return;
  // The disk may hold punches from before a restart, or from another browser tab.
  store.dispatch(punchesFound(await readPunches(personId).catch(() => [])));
  if (sending) return;
  sending = true;
  let next = selectWaiting(store.getState())[0];
  while (next && !next.locating && (await settle(next))) next = selectWaiting(store.getState())[0];
  sending = false;
}

/** Resolves once the punch is on disk. Its position and the sending follow by themselves. */
export async function makePunch(personId: string, job: Job, type: Punch['type']): Promise<void> {
  const at = toInstant(Date.now());
  const punch = { id: newId(), jobId: job.id, type, at, lat: null, lng: null };
  const queued = { personId, punch, job, refusal: null };
  await keep({ ...queued, locating: true });
  void currentPosition(POSITION_WAIT_MS)
    .then((position) => keep({ ...queued, punch: { ...punch, ...position } }))
    .then(sendPunches);
}
