import type { ReactElement } from 'react';
import { FloatingTabs, type TabItem } from '@/components/ui/floating-tab-bar';

const tabs: TabItem[] = [
  { name: 'jobs', label: 'Jobs', icon: 'briefcase' },
  { name: 'calendar', label: 'Calendar', icon: 'calendar' },
  { name: 'assignments', label: 'Assignments', icon: 'clipboard' },
  { name: 'contact', label: 'Contact', icon: 'call' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

export default function SubstituteTabs(): ReactElement {
  return <FloatingTabs tabs={tabs} />;
}
