import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { openLink } from '@/utils/open-link';

const kinds = {
  phone: { heading: 'Phone', noun: 'number', icon: 'call-outline', variant: 'primary' },
  email: { heading: 'Email', noun: 'address', icon: 'mail-outline', variant: 'secondary' },
} as const;

interface ContactCardProps {
  kind: keyof typeof kinds;
  /** The number or address as people read it. */
  shown: string;
  link: string;
  label: string;
}

/** One way to reach someone. It can be copied too, for a device with no app to open it. */
export function ContactCard({ kind, shown, link, label }: ContactCardProps): ReactElement {
  const { heading, noun, icon, variant } = kinds[kind];
  const [outcome, setOutcome] = useState<'copied' | 'no_app' | null>(null);

  const open = async (): Promise<void> => setOutcome((await openLink(link)) ? null : 'no_app');
  const copy = async (): Promise<void> =>
    setOutcome((await Clipboard.setStringAsync(shown)) ? 'copied' : null);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="min-w-0 flex-1 gap-0.5">
          <Text variant="overline">{heading}</Text>
          <Text variant="field" weight="semibold" selectable>
            {shown}
          </Text>
        </View>
        <IconButton icon="copy-outline" label={`Copy ${noun}`} variant="plain" onPress={copy} />
      </View>
      {outcome === 'copied' && <Banner tone="success" message={`The ${noun} is copied.`} />}
      {outcome === 'no_app' && (
        <Banner tone="warning" message={`No app here can open that. Copy the ${noun} instead.`} />
      )}
      <Button label={label} icon={icon} variant={variant} onPress={open} />
    </Card>
  );
}
