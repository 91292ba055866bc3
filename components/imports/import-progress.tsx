import { formatCount } from '@earlybell/domain/format';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { toneColors } from '@/constants/theme';
import type { Attempt } from '@/hooks/api/imports';
import { useAnnouncement } from '@/hooks/device/use-announcement';

/** The server answers once, at the end, so the time so far is all that can truthfully be shown. */
export function ImportProgress({ attempt }: { attempt: Attempt }): ReactElement {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((past) => past + 1), 1_000);
    return () => clearInterval(timer);
  }, []);
  const title = `${attempt.dryRun ? 'Checking' : 'Importing'} ${attempt.file.name}`;
  useAnnouncement(title);

  return (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        title={title}
        subtitle={
          seconds < 3
            ? 'One moment'
            : `${formatCount(seconds, 'second')} so far. A long file can take a minute.`
        }
        trailing={<ActivityIndicator aria-label={title} color={toneColors.action} />}
      />
    </RowGroup>
  );
}
