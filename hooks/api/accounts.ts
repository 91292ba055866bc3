// Plain calls and not mutations, whose cache would keep a password in memory.
import {
  accountRoutes,
  type Credentials,
  type ProfileBody,
  type RegistrationBody,
  type ResetBody,
  type VerificationBody,
} from '@earlybell/domain/contract/accounts';
import { deletionRoutes } from '@earlybell/domain/contract/deletion';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { closeSession, keepProfile, openSession } from '@/hooks/auth/session';
import { store } from '@/store';
import { headedFor } from '@/store/slices/session';
import { callApi } from './client';
import { refresh } from './query-client';
import { routeQuery } from './route-hooks';

export const register = async (body: RegistrationBody): Promise<string> =>
  (await callApi(accountRoutes.register, { body })).registrationId;

export const resendCode = (registrationId: string): Promise<unknown> =>
  callApi(accountRoutes.resendCode, { body: { registrationId } });

export async function verifyRegistration(body: VerificationBody): Promise<void> {
  const session = await callApi(accountRoutes.verify, { body });
  if (session.employee.role === 'substitute') store.dispatch(headedFor('/preferences'));
  await openSession(session);
}

export const signIn = async (body: Credentials): Promise<void> =>
  openSession(await callApi(accountRoutes.signIn, { body }));

export const requestPasswordReset = (email: string): Promise<unknown> =>
  callApi(accountRoutes.requestReset, { body: { email } });

export const resetPassword = (body: ResetBody): Promise<unknown> =>
  callApi(accountRoutes.confirmReset, { body });

export async function editProfile(body: ProfileBody): Promise<void> {
  await keepProfile(await callApi(accountRoutes.editProfile, { body }));
  void refresh(accountRoutes.me.path);
}

export async function requestDeletion(): Promise<void> {
  await callApi(deletionRoutes.request, {});
  await closeSession('deletion_requested');
}

/** Dispatch can correct a name or an email, so the stored profile follows the server's. */
export function useFreshProfile(): void {
  const { data, isFetchedAfterMount } = useQuery(routeQuery(accountRoutes.me, {}));
  useEffect(() => {
    if (data && isFetchedAfterMount) void keepProfile(data);
  }, [data, isFetchedAfterMount]);
}
