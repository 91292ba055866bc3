import type { RosterEntry } from '@earlybell/domain/contract/roster';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WhyNoJobs } from '@/components/offers/why-no-jobs';
import { useHasSidebar } from '@/components/ui/layout-context';
import { SectionLabel } from '@/components/ui/section-label';
import { PersonActions } from './person-actions';
import { PersonDetails } from './person-details';
import { PersonWork } from './person-work';

export function PersonPage({ person }: { person: RosterEntry }): ReactElement {
  const twoColumns = useHasSidebar();
  const work = person.role === 'substitute' && (
    <>
      <PersonWork personId={person.id} when="upcoming" />
      <PersonWork personId={person.id} when="past" />
      {person.registered && person.rosterStatus === 'active' && (
        <>
          <SectionLabel>Jobs they see</SectionLabel>
          <WhyNoJobs personId={person.id} />
        </>
      )}
    </>
  );

  return (
    <View className="flex-row gap-6">
      <View className="flex-1 gap-3">
        <PersonDetails person={person} />
        {!twoColumns && work}
        <PersonActions person={person} />
      </View>
      {twoColumns && <View className="flex-1 gap-3">{work}</View>}
    </View>
  );
}
