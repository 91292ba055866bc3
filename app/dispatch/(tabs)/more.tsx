import { formatName } from '@earlybell/domain/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/auth/use-me';
import { useDispatchPlaces } from '@/hooks/use-dispatch-places';

export default function MoreScreen(): ReactElement {
  const { more } = useDispatchPlaces();
  return (
    <Screen title="More" eyebrow={formatName(useMe())} banner={<OfflineBanner />} narrow>
      <RowGroup>
        {more.map(({ href, label, icon, badge }) => (
          <ListRow
            key={href}
            icon={`${icon}-outline`}
            title={label}
            trailing={badge ? <Pill tone="warning" label={`${badge} open`} /> : null}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
