import type { Session } from '@earlybell/domain/contract/accounts';
import type { Employee } from '@earlybell/domain/contract/shapes';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why a session ended, other than by a plain Sign out. */
export type Ending = 'expired' | 'deletion_requested';

interface SessionState {
  /** False until the phone's storage has been read. */
  restored: boolean;
  current: Session | null;
  ending: Ending | null;
  /** The screen to open after signing in, such as the job that a link led to. */
  destination: string | null;
  appLock: 'off' | 'locked' | 'unlocked';
}

const initialState: SessionState = {
  restored: false,
  current: null,
  ending: null,
  destination: null,
  appLock: 'off',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<Session>) {
      state.restored = true;
      state.current = payload;
      state.ending = null;
    },
    signedOut: (_state, { payload }: PayloadAction<Ending | undefined>) => ({
      ...initialState,
      restored: true,
      ending: payload ?? null,
    }),
    headedFor(state, { payload }: PayloadAction<string>) {
      state.destination = payload;
    },
    profileChanged(state, { payload }: PayloadAction<Employee>) {
      if (state.current) state.current.employee = payload;
    },
    appLockChanged(state, { payload }: PayloadAction<SessionState['appLock']>) {
      state.appLock = payload;
    },
  },
});

export const { signedIn, signedOut, headedFor, profileChanged, appLockChanged } =
  sessionSlice.actions;
