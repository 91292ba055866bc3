import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/hero-card';
import { useHasSidebar } from '@/components/ui/layout-context';
import { StatRow, type Stat } from '@/components/ui/stat-row';
import { useRosterCounts } from '@/hooks/api/roster';

const shown = (count?: number): string => count?.toLocaleString('en-US') ?? '–';

export function RosterCounts(): ReactElement {
  const { data } = useRosterCounts();
  const stats: Stat[] = [
    { label: 'Active', value: shown(data?.active), tone: 'info' },
    { label: 'Registered', value: shown(data?.registered), tone: 'success' },
    { label: 'Inactive', value: shown(data?.inactive) },
  ];
  if (useHasSidebar()) return <StatRow variant="cards" stats={stats} />;
  return (
    <HeroCard>
      <StatRow variant="hero" stats={stats} />
    </HeroCard>
  );
}
