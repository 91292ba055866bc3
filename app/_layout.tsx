import '@/global.css';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/providers/app-providers';
import { LiveUpdates } from '@/components/providers/live-updates';
import { PushProvider } from '@/components/providers/push-provider';
import { Startup } from '@/components/providers/startup';
import { startCrashReports } from '@/utils/crash-reports';

export { CrashScreen as ErrorBoundary } from '@/components/providers/crash-screen';

startCrashReports();

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Startup>
        <LiveUpdates />
        <PushProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </PushProvider>
      </Startup>
    </AppProviders>
  );
}
