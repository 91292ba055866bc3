import type { Job, Punch } from '@earlybell/domain/contract/shapes';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useMe } from '@/hooks/auth/use-me';
import { hapticSuccess } from '@/utils/haptics';
import { makePunch } from './punch-queue';

const REST_MS = 1_500;

interface PunchButton {
  /** True for a moment after a punch, so that a double tap cannot punch in and straight out. */
  resting: boolean;
  punch: (type: Punch['type']) => Promise<void>;
}

export function usePunchButton(job: Job): PunchButton {
  const me = useMe();
  const [resting, setResting] = useState(false);
  // A second tap can come before the screen has drawn the first.
  const tapped = useRef(false);

  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => {
      tapped.current = false;
      setResting(false);
    }, REST_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  async function punch(type: Punch['type']): Promise<void> {
    if (tapped.current) return;
    tapped.current = true;
    setResting(true);
    await makePunch(me.id, job, type);
    hapticSuccess();
    AccessibilityInfo.announceForAccessibility(`Punched ${type}`);
  }

  return { resting, punch };
}
