import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { watchConnectivity } from '@/hooks/api/connectivity';
import { restoreSession } from '@/hooks/auth/session';
import { followUpSignOuts } from '@/hooks/auth/sign-out';
import { useAppFonts } from '@/hooks/device/use-app-fonts';
import { useStoreState } from '@/store';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and what is stored on the phone have loaded. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const restored = useStoreState((state) => state.session.restored);
  const ready = useAppFonts() && restored;

  useEffect(() => watchConnectivity(), []);
  useEffect(() => followUpSignOuts(), []);
  useEffect(() => void restoreSession(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready && children;
}
