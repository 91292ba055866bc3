import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RoleGate } from '@/components/auth/role-gate';
import { SidebarLayout } from '@/components/ui/sidebar-layout';
import { useAboveTabs } from '@/hooks/use-above-tabs';
import { useDispatchPlaces } from '@/hooks/use-dispatch-places';

// Behind the gate, since only a dispatcher may ask for the badges' counts.
function Desk(): ReactElement {
  const { main, more } = useDispatchPlaces();
  const dismissTo = useAboveTabs();
  return (
    <SidebarLayout items={[...main.map((tab) => ({ ...tab, dismissTo })), ...more]}>
      <Stack screenOptions={{ headerShown: false }} />
    </SidebarLayout>
  );
}

export default function DispatchLayout(): ReactElement {
  return (
    <RoleGate admits="dispatcher">
      <Desk />
    </RoleGate>
  );
}
