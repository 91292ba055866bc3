import type { Filter, MissingJobs } from '@earlybell/domain/contract/offers';
import type { PreferenceChanges } from '@earlybell/domain/contract/preferences';
import { router } from 'expo-router';
import { useState } from 'react';
import type { Action } from '@/components/ui/button';
import { useToast } from '@/components/ui/toast';
import { useChangePreferences } from '@/hooks/api/preferences';

/** For each filter, the one tap that shows what it hides. */
export function useRemedies({ widerMiles }: MissingJobs): Record<Filter, Action> {
  const change = useChangePreferences();
  const toast = useToast();
  const [tapped, setTapped] = useState<string>();

  const saving = (label: string, body: PreferenceChanges, outcome: string): Action => ({
    label,
    busy: change.isPending && tapped === label,
    onPress: () => {
      setTapped(label);
      change.mutateAsync({ body }).then(
        () => toast.show(outcome),
        (error: Error) => toast.error(error.message),
      );
    },
  });

  return {
    distance: saving(
      'Widen distance',
      { maxDistanceMiles: widerMiles },
      `Your distance is now ${widerMiles} mi.`,
    ),
    subject: saving('Show all subjects', { subjects: [] }, 'You now get jobs in every subject.'),
    school: saving('Unhide schools', { hiddenSchoolIds: [] }, 'No school is hidden now.'),
    // Only a look: one stray tap should not give away someone's days off.
    availability: { label: 'See them', onPress: () => router.navigate('/jobs/unavailable') },
  };
}
