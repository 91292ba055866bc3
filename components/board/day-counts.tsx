import type { DaySummary } from '@earlybell/domain/contract/board';
import { jobStatuses } from '@earlybell/domain/contract/shapes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/hero-card';
import { useHasSidebar } from '@/components/ui/layout-context';
import { StatRow, type Stat } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { statusLooks } from './job-standing';

const UNKNOWN = '–';

export function DayCounts({ summary }: { summary?: DaySummary }): ReactElement {
  const wide = useHasSidebar();
  const fillRate = summary?.fillRate ?? null;
  const percent = fillRate === null ? UNKNOWN : `${fillRate}%`;
  const stats = jobStatuses.map((status): Stat => ({
    label: statusLooks[status].label,
    tone: status === 'cancelled' ? 'neutral' : statusLooks[status].tone,
    value: summary?.counts[status].toLocaleString('en-US') ?? UNKNOWN,
  }));

  if (wide)
    return <StatRow variant="cards" stats={[...stats, { label: 'Fill rate', value: percent }]} />;
  return (
    <HeroCard>
      <StatRow variant="hero" stats={stats} />
      <View className="mt-1.5 flex-row items-center gap-2.5">
        <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-white/25">
          <View className="h-full bg-white" style={{ width: `${fillRate ?? 0}%` }} />
        </View>
        <Text variant="caption" weight="semibold" tone="onHero">{`Fill rate ${percent}`}</Text>
      </View>
    </HeroCard>
  );
}
