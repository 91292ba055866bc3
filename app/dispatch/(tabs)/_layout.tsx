import type { ReactElement } from 'react';
import { FloatingTabs, type TabItem } from '@/components/ui/floating-tab-bar';

const tabs: TabItem[] = [
  { name: 'index', label: 'Home', icon: 'home' },
  { name: 'post-job', label: 'Post Job', icon: 'add-circle' },
  { name: 'roster', label: 'Roster', icon: 'people' },
  { name: 'timesheets', label: 'Timesheets', icon: 'time' },
  { name: 'more', label: 'More', icon: 'menu' },
];

export default function DispatchTabs(): ReactElement {
  return <FloatingTabs tabs={tabs} />;
}
