import { employee, type Employee } from '@earlybell/domain/contract/shapes';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter, type RenderRouterOptions } from 'expo-router/testing-library';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { wipeCachedCopy } from '@/hooks/api/cached-copy';
import { tokenVault } from '@/hooks/auth/token-vault';
import { rootReducer, store } from '@/store';
import { storedValue } from '@/utils/stored-value';
import { createInMemoryApi } from '../../in-memory-api';
import { chicagoTime } from '../../support/chicago';

/** The server that the app talks to. Each test finds it empty, at 6:00 on `TODAY`. */
export const api = createInMemoryApi();

const stateAtLaunch = store.getState();
const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(chicagoTime('06:00')) });
  Object.assign(api, createInMemoryApi());
  jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  await cleanupAsync();
  await wipeCachedCopy();
  onlineManager.setOnline(true);
});

/** Starts the app's real routes at a path, with `account` already signed in if one is given. */
export async function openApp(
  path: string,
  account?: Employee & { token: string },
  options?: RenderRouterOptions,
) {
  await cleanupAsync();
  store.replaceReducer(() => stateAtLaunch);
  store.replaceReducer(rootReducer);
  if (account) {
    await tokenVault.write(account.token);
    await storedValue('employee', employee).write(employee.parse(account));
  }
  const now = Date.now();
  const app = renderRouter('app', { initialUrl: path, ...options });
  // Rendering has put in a new fake clock, set to the real time.
  jest.setSystemTime(now);
  await pass(0);
  return app;
}

/** Lets time go by, with the app's timers running. */
export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export const setAppState = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state;
    for (const listener of [...appStateListeners]) listener(state);
  });

type Role = Parameters<typeof screen.findByRole>[0];

/** Of several controls with one name, it taps the last, which is the one in an open dialog. */
export async function tap(name: string | RegExp, role: Role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)!));
}

export async function fillIn(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, value));
  }
}

/** Every link that the app has asked the system to open. */
export const openedLinks = () => jest.mocked(Linking.openURL).mock.calls.map(([link]) => link);
