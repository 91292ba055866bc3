import type { Preferences } from '@earlybell/domain/contract/preferences';
import { formatPhone } from '@earlybell/domain/phone';
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list-row';
import { useConfig } from '@/hooks/api/config';
import { useMe } from '@/hooks/auth/use-me';
import { usePush, type Push } from '@/hooks/push/use-push';

type Channels = Pick<Preferences, 'alertPush' | 'alertSms' | 'alertEmail'>;

type AlertChannelsProps = {
  value: Channels;
  /** Is given only the switch that changed. */
  onChange: (change: Partial<Channels>) => void;
};

const NOT_SET_UP = 'Your employer has not set this up';

const pushNotes: Record<Push['state'], string> = {
  not_set_up: NOT_SET_UP,
  undetermined: 'Turn on to hear of new jobs first',
  denied: 'Notifications are off in this phone’s settings',
  granted: 'On this phone',
};

export function AlertChannels({ value, onChange }: AlertChannelsProps): ReactElement {
  const { email, phoneE164 } = useMe();
  const setUp = useConfig().data?.channels;
  const push = usePush();
  const pushState = setUp?.push === false ? 'not_set_up' : push.state;
  const textsSetUp = setUp?.sms !== false;
  const number = phoneE164 ? formatPhone(phoneE164) : 'Add a mobile number in Settings';

  async function switchPush(on: boolean): Promise<void> {
    if (!on || pushState === 'granted' || (await push.enable())) onChange({ alertPush: on });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="notifications-outline"
        title="Push"
        subtitle={pushNotes[pushState]}
        value={value.alertPush && pushState === 'granted'}
        disabled={pushState === 'not_set_up' || pushState === 'denied'}
        onChange={(on) => void switchPush(on)}
      />
      <SwitchRow
        icon="chatbubble-outline"
        title="Text message"
        subtitle={textsSetUp ? number : NOT_SET_UP}
        value={value.alertSms && textsSetUp}
        disabled={!textsSetUp || (!phoneE164 && !value.alertSms)}
        onChange={(alertSms) => onChange({ alertSms })}
      />
      <SwitchRow
        icon="mail-outline"
        title="Email"
        subtitle={email ?? undefined}
        value={value.alertEmail}
        onChange={(alertEmail) => onChange({ alertEmail })}
      />
    </RowGroup>
  );
}
