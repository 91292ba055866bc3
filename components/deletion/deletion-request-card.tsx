import type { DeletionRequest } from '@earlybell/domain/contract/deletion';
import { formatDate, formatName } from '@earlybell/domain/format';
import { dateAt } from '@earlybell/domain/school-time';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useCompleteDeletion } from '@/hooks/api/deletion-requests';
import { deviceZone } from '@/utils/job-text';
import { DeletionTerms } from './deletion-terms';

function OpenRequestActions({
  request: { id, employee },
}: {
  request: DeletionRequest;
}): ReactElement {
  const [asking, setAsking] = useState(false);
  const complete = useCompleteDeletion();
  const toast = useToast();
  const name = formatName(employee);

  function onSuccess(): void {
    setAsking(false);
    toast.show(`${name}’s data is erased.`);
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label="View person"
        accessibilityLabel={`View person: ${name}`}
        variant="secondary"
        compact
        className="grow"
        onPress={() => router.push(`/dispatch/roster/${employee.id}`)}
      />
      <Button
        label="Complete"
        accessibilityLabel={`Complete ${name}’s request`}
        compact
        className="grow"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={`Erase ${name}’s data?`}
        message="This deactivates them and reopens their upcoming assignments. It cannot be undone."
        confirmLabel="Erase data"
        danger
        busy={complete.isPending}
        error={complete.error?.message}
        onConfirm={() => complete.mutate({ params: { id } }, { onSuccess })}
        onCancel={() => setAsking(false)}
      >
        <DeletionTerms />
      </ConfirmDialog>
    </View>
  );
}

export function DeletionRequestCard({ request }: { request: DeletionRequest }): ReactElement {
  const { employee, requestedAt, status } = request;
  const name = formatName(employee);
  const day = formatDate(dateAt(requestedAt, deviceZone()), 'withYear');
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar name={name} />
        <View className="shrink grow basis-[7rem]">
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{`ID ${employee.employeeId} · Asked ${day}`}</Text>
        </View>
      </View>
      {status === 'open' && <OpenRequestActions request={request} />}
    </Card>
  );
}
