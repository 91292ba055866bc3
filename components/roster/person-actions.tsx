import type { RosterEntry } from '@earlybell/domain/contract/roster';
import { formatName } from '@earlybell/domain/format';
import { useState, type ReactElement } from 'react';
import { RowGroup } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { useToast } from '@/components/ui/toast';
import { useChangeEmployee, useStopTexts } from '@/hooks/api/roster';
import { DeactivateDialog } from './deactivate-dialog';
import { ResetDialog } from './reset-dialog';

export function PersonActions({ person }: { person: RosterEntry }): ReactElement {
  const [asking, setAsking] = useState<'texts' | 'reset' | 'deactivate'>();
  const change = useChangeEmployee();
  const stopTexts = useStopTexts();
  const toast = useToast();
  const params = { id: person.id };
  const close = (): void => setAsking(undefined);

  const reactivate = (): void =>
    change.mutate(
      { params, body: { rosterStatus: 'active' } },
      {
        onSuccess: () => toast.show(`${formatName(person)} is active again.`),
        onError: (error) => toast.error(error.message),
      },
    );

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <RowGroup>
        {person.textsOn && (
          <ListRow
            icon="chatbubble-outline"
            title="Turn texts off"
            subtitle="When they ask not to be texted"
            onPress={() => setAsking('texts')}
          />
        )}
        {person.registered && (
          <ListRow
            icon="refresh-outline"
            title="Reset registration"
            subtitle="When someone else has taken their ID"
            onPress={() => setAsking('reset')}
          />
        )}
        {person.rosterStatus === 'active' ? (
          <ListRow
            danger
            icon="person-remove-outline"
            title="Deactivate"
            onPress={() => setAsking('deactivate')}
          />
        ) : (
          <ListRow
            icon="person-add-outline"
            title="Reactivate"
            chevron={false}
            disabled={change.isPending}
            onPress={reactivate}
          />
        )}
      </RowGroup>

      <ConfirmDialog
        visible={asking === 'texts'}
        title="Turn texts off?"
        message={`Only ${formatName(person)} can turn them on again, in Settings. Email and push go on as before.`}
        confirmLabel="Turn texts off"
        busy={stopTexts.isPending}
        error={stopTexts.error?.message}
        onConfirm={() => stopTexts.mutate({ params }, { onSuccess: close })}
        onCancel={close}
      />
      {asking === 'reset' && <ResetDialog person={person} onClose={close} />}
      <DeactivateDialog person={person} visible={asking === 'deactivate'} onClose={close} />
    </>
  );
}
