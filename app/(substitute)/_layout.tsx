import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RoleGate } from '@/components/auth/role-gate';
import { WorkDaySync } from '@/components/offline/work-day-sync';

export default function SubstituteLayout(): ReactElement {
  return (
    <RoleGate admits="substitute">
      <WorkDaySync />
      <Stack screenOptions={{ headerShown: false }} />
    </RoleGate>
  );
}
