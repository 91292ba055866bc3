import { shiftPeriod, weekOf } from '@earlybell/domain/period';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { HeaderButton } from '@/components/ui/header-button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { useDeviceToday } from '@/hooks/device/use-now';
import { PeriodFields, type PeriodChoice } from './period-fields';

export function PeriodActions({ period, onChange }: PeriodChoice): ReactElement {
  return (
    <>
      <IconButton
        icon="chevron-back"
        label="Previous period"
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next period"
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
      <HeaderButton
        icon="download-outline"
        label="Export payroll"
        onPress={() => router.push({ pathname: '/dispatch/payroll', params: { ...period } })}
      />
    </>
  );
}

export function ChooseDatesButton({ period, onChange }: PeriodChoice): ReactElement {
  const today = useDeviceToday();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton icon="calendar-outline" label="Choose dates" onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title="Choose dates"
        onClose={close}
        footer={
          <>
            <Button label="Done" onPress={close} />
            <Button
              label="This week"
              variant="secondary"
              onPress={() => {
                onChange(weekOf(today));
                close();
              }}
            />
          </>
        }
      >
        <PeriodFields period={period} onChange={onChange} />
      </Sheet>
    </>
  );
}
