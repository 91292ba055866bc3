import { formatDate } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { CloseSchools } from '@/components/snow-day/close-schools';
import { NotReached } from '@/components/snow-day/not-reached';
import { DateField } from '@/components/ui/date-field';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { useDateParam } from '@/hooks/use-date-param';

const steps = [
  { value: 'close', label: 'Close schools' },
  { value: 'call', label: 'Not reached' },
] as const;

export default function SnowDayScreen(): ReactElement {
  const [date, setDate] = useDateParam();
  const [step, setStep] = useState<(typeof steps)[number]['value']>('close');
  return (
    <Screen
      title="Snow day"
      eyebrow={formatDate(date, 'long')}
      back="/dispatch/more"
      banner={
        <>
          <OfflineBanner />
          <UnderlineTabs tabs={steps} value={step} onChange={setStep} />
        </>
      }
      scroll={step === 'close'}
      narrow
    >
      {step === 'close' ? (
        <>
          <DateField label="Date" value={date} onChange={setDate} />
          <CloseSchools key={date} date={date} onClosed={() => setStep('call')} />
        </>
      ) : (
        <NotReached date={date} />
      )}
    </Screen>
  );
}
