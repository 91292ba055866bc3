import type { SidebarItem } from '@/components/ui/sidebar-layout';
import { useOpenDeletionCount } from './api/deletion-requests';
import { usePendingTimesheetCount } from './api/timesheets';

/** Where a dispatcher can go. The sidebar lists all; a phone has `main` as tabs and the rest under More. */
export function useDispatchPlaces(): Record<'main' | 'more', SidebarItem[]> {
  const pendingTimesheets = usePendingTimesheetCount();
  const openDeletions = useOpenDeletionCount();
  return {
    main: [
      { href: '/dispatch', label: 'Home', icon: 'home' },
      { href: '/dispatch/post-job', label: 'Post Job', icon: 'add-circle' },
      { href: '/dispatch/roster', label: 'Roster', icon: 'people' },
      { href: '/dispatch/timesheets', label: 'Timesheets', icon: 'time', badge: pendingTimesheets },
    ],
    more: [
      { href: '/dispatch/schools', label: 'Schools', icon: 'school' },
      { href: '/dispatch/payroll', label: 'Payroll', icon: 'cash' },
      { href: '/dispatch/snow-day', label: 'Snow day', icon: 'snow' },
      {
        href: '/dispatch/deletion-requests',
        label: 'Deletion requests',
        icon: 'trash',
        badge: openDeletions,
      },
      { href: '/dispatch/settings', label: 'Settings', icon: 'settings' },
    ],
  };
}
