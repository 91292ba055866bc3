import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useToast } from '@/components/ui/toast';
import { useChangePreferences, usePreferences } from '@/hooks/api/preferences';
import { toggled } from '@/utils/toggled';

export function HideSchoolButton({ schoolId }: { schoolId: string }): ReactNode {
  const hiddenIds = usePreferences().data?.hiddenSchools.map(({ id }) => id);
  const change = useChangePreferences();
  const toast = useToast();
  if (!hiddenIds) return null;

  const hidden = hiddenIds.includes(schoolId);
  const outcome = hidden
    ? 'This school’s jobs will show again.'
    : 'No more jobs or alerts from this school. Bring it back in Preferences.';
  return (
    <Button
      variant="link"
      icon={hidden ? 'eye-outline' : 'eye-off-outline'}
      label={hidden ? 'Unhide this school' : 'Hide this school'}
      busy={change.isPending}
      className="self-center"
      onPress={() =>
        change.mutate(
          { body: { hiddenSchoolIds: toggled(hiddenIds, schoolId) } },
          { onSuccess: () => toast.show(outcome), onError: (error) => toast.error(error.message) },
        )
      }
    />
  );
}
