import type { Employee } from '@earlybell/domain/contract/shapes';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Session {
  token: string;
  employee: Employee;
}

interface SessionState {
  /** False until the phone's storage has been read. */
  restored: boolean;
  current: Session | null;
  /** The screen to open after signing in, such as the job that a link led to. */
  destination: string | null;
}

const initialState: SessionState = { restored: false, current: null, destination: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload }: PayloadAction<Session>) => ({
      ...state,
      restored: true,
      current: payload,
    }),
    signedOut: () => ({ ...initialState, restored: true }),
    headedFor: (state, { payload }: PayloadAction<string>) => ({ ...state, destination: payload }),
  },
});

export const { signedIn, signedOut, headedFor } = sessionSlice.actions;
