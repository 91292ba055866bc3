import type { PreferenceChanges } from '@earlybell/domain/contract/preferences';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertChannels } from '@/components/preferences/alert-channels';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { useToast } from '@/components/ui/toast';
import { useChangePreferences, usePreferences } from '@/hooks/api/preferences';
import type { ProfileForm } from '@/hooks/auth/use-profile-form';
import { formatFilters } from '@/utils/offer-text';

/** The way to Preferences, and the alert switches, each of which saves as it is tapped. */
export function JobSettings({ profile }: { profile: ProfileForm }): ReactElement {
  const preferences = usePreferences();
  const change = useChangePreferences();
  const toast = useToast();
  const unsaved = change.isPending ? change.variables.body : undefined;

  async function switchChannel(body: PreferenceChanges): Promise<void> {
    // Texts should go to the number on screen, so it must be a real one, and be saved too.
    if (body.alertSms && profile.getFieldState('phone').isDirty) {
      const valid = await profile.trigger('phone', { shouldFocus: true });
      if (!valid) return toast.error('Correct your mobile number to turn on texts.');
      profile.submit();
    }
    change.mutate({ body }, { onError: (error) => toast.error(error.message) });
  }

  return (
    <QueryState query={preferences} part>
      {(saved) => (
        <>
          <RowGroup>
            <ListRow
              icon="options-outline"
              title="Preferences"
              subtitle={formatFilters(saved)}
              onPress={() => router.push('/preferences')}
            />
          </RowGroup>
          <AlertChannels value={{ ...saved, ...unsaved }} onChange={switchChannel} />
        </>
      )}
    </QueryState>
  );
}
