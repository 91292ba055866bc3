import type { Job, Punch } from '@earlybell/domain/contract/shapes';
import type { Instant } from '@earlybell/domain/instant';
import { punchInOpensAt } from '@earlybell/domain/punches';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useLocationPermission } from '@/hooks/device/position';
import { usePunchButton } from '@/hooks/punches/use-punch-button';
import { formatPunchTime } from '@/utils/punch-text';

const buttons = {
  in: { label: 'Punch In', icon: 'log-in-outline' },
  out: { label: 'Punch Out', icon: 'log-out-outline' },
} as const;

const LOCATION_REASON =
  'Your location shows dispatch that you were at the school. You can punch without it.';

type PunchControlProps = { job: Job; type: Punch['type']; now: Instant };

export function PunchControl({ job, type, now }: PunchControlProps): ReactElement {
  const { resting, punch } = usePunchButton(job);
  const willAsk = useLocationPermission().state === 'undetermined';
  const opensAt = punchInOpensAt(job);
  const early = type === 'in' && now < opensAt;

  return (
    <>
      {(early || willAsk) && (
        <Text variant="caption" className="text-center">
          {early ? `You can punch in from ${formatPunchTime(opensAt, job)}.` : LOCATION_REASON}
        </Text>
      )}
      <Button {...buttons[type]} disabled={early || resting} onPress={() => void punch(type)} />
    </>
  );
}
