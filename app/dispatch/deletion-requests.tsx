import type { DeletionRequest } from '@earlybell/domain/contract/deletion';
import { useState, type ReactElement } from 'react';
import { DeletionRequestCard } from '@/components/deletion/deletion-request-card';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { useDeletionRequests } from '@/hooks/api/deletion-requests';

const tabs = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
] as const;

export default function DeletionRequestsScreen(): ReactElement {
  const [status, setStatus] = useState<DeletionRequest['status']>('open');
  const requests = useDeletionRequests(status);

  return (
    <Screen
      title="Deletion requests"
      back="/dispatch/more"
      actions={<RefreshButton refresh={requests.refetch} />}
      banner={<OfflineBanner updatedAt={requests.dataUpdatedAt} />}
      scroll={false}
      narrow
    >
      <PagedList
        query={requests}
        items={requests.items}
        keyOf={(request) => request.id}
        renderItem={(request) => <DeletionRequestCard request={request} />}
        header={<UnderlineTabs tabs={tabs} value={status} onChange={setStatus} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={status === 'open' ? 'No open requests' : 'None completed yet'}
            message="A request appears here when someone taps Delete my data in Settings."
          />
        }
      />
    </Screen>
  );
}
