import type { RosterEntry } from '@earlybell/domain/contract/roster';
import { formatPhone } from '@earlybell/domain/phone';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CallButton } from '@/components/contact/call-button';
import { Button } from '@/components/ui/button';
import { DetailList } from '@/components/ui/detail-row';
import { SectionLabel } from '@/components/ui/section-label';
import { EmployeeSheet } from './employee-sheet';
import { standingOf } from './standing';

export function PersonDetails({ person }: { person: RosterEntry }): ReactElement {
  const [editing, setEditing] = useState(false);
  const { label, tone } = standingOf(person);
  const missing = { value: 'Not given', tone: 'muted' } as const;

  return (
    <>
      <SectionLabel>Details</SectionLabel>
      <DetailList
        rows={[
          { label: 'Status', value: label, tone },
          { label: 'Email', ...(person.email ? { value: person.email } : missing) },
          {
            label: 'Mobile',
            ...(person.phoneE164 ? { value: formatPhone(person.phoneE164) } : missing),
          },
          ...(person.role === 'substitute'
            ? [{ label: 'Texts', value: person.textsOn ? 'On' : 'Off' }]
            : []),
        ]}
      />
      <View className="flex-row flex-wrap gap-2.5">
        <CallButton person={person} className="grow basis-[7rem]" />
        <Button
          compact
          label="Edit"
          icon="create-outline"
          variant="secondary"
          className="grow basis-[7rem]"
          onPress={() => setEditing(true)}
        />
      </View>
      {editing && <EmployeeSheet person={person} onClose={() => setEditing(false)} />}
    </>
  );
}
