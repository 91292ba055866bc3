import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RoleGate } from '@/components/auth/role-gate';

export default function SubstituteLayout(): ReactElement {
  return (
    <RoleGate admits="substitute">
      <Stack screenOptions={{ headerShown: false }} />
    </RoleGate>
  );
}
