import '@/global.css';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/providers/app-providers';
import { Startup } from '@/components/providers/startup';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Startup>
        <Stack screenOptions={{ headerShown: false }} />
      </Startup>
    </AppProviders>
  );
}
