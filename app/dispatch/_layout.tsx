import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RoleGate } from '@/components/auth/role-gate';
import { SidebarLayout, type SidebarItem } from '@/components/ui/sidebar-layout';

const items: SidebarItem[] = [
  { href: '/dispatch', label: 'Home', icon: 'home' },
  { href: '/dispatch/post-job', label: 'Post Job', icon: 'add-circle' },
  { href: '/dispatch/roster', label: 'Roster', icon: 'people' },
  { href: '/dispatch/timesheets', label: 'Timesheets', icon: 'time' },
];

export default function DispatchLayout(): ReactElement {
  return (
    <RoleGate admits="dispatcher">
      <SidebarLayout items={items}>
        <Stack screenOptions={{ headerShown: false }} />
      </SidebarLayout>
    </RoleGate>
  );
}
