import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { store } from '@/store';
import { headedFor } from '@/store/slices/session';
import type { Notifier } from './notifier';

const JOB_SCREEN = /^\/(jobs|assignments)\/[\w-]+$/;

/** Opens a tapped notification's job: at once, or after Sign In. */
export function useNotificationTaps(notifier: Notifier): void {
  const [tapped, setTapped] = useState<string | null>(null);
  // A cold start begins at "/", whose redirect would replace a screen that opened before it.
  const started = usePathname() !== '/';

  useEffect(() => notifier.onTap((path) => JOB_SCREEN.test(path) && setTapped(path)), [notifier]);

  useEffect(() => {
    if (!tapped || !started) return;
    setTapped(null);
    if (store.getState().session.current) router.push(tapped);
    else store.dispatch(headedFor(tapped));
  }, [tapped, started]);
}
