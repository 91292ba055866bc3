import { useEffect, useState, type ReactElement } from 'react';
import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list-row';
import { chooseAppLock, unlockMethod } from '@/hooks/auth/app-lock';
import { useStoreState } from '@/store';

export function AppLockSetting(): ReactElement | null {
  const on = useStoreState((state) => state.session.appLock !== 'off');
  const [method, setMethod] = useState<string | null>(null);
  useEffect(() => void unlockMethod().then(setMethod), []);

  if (!method && !on) return null;
  return (
    <RowGroup>
      <SwitchRow
        icon="finger-print"
        title={`Unlock with ${method ?? 'passcode'}`}
        subtitle="Asked for when you open Earlybell"
        value={on}
        onChange={chooseAppLock}
      />
    </RowGroup>
  );
}
