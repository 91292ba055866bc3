import type { Preferences } from '@earlybell/domain/contract/preferences';
import type { ReactElement } from 'react';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { AlertChannels } from '@/components/preferences/alert-channels';
import { DistanceChoice } from '@/components/preferences/distance-choice';
import { HiddenSchools } from '@/components/preferences/hidden-schools';
import { HomeBase } from '@/components/preferences/home-base';
import { QuietHours } from '@/components/preferences/quiet-hours';
import { SubjectChoice } from '@/components/preferences/subject-choice';
import { usePreferencesForm } from '@/components/preferences/use-preferences-form';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Field } from '@/components/ui/field';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { usePreferences } from '@/hooks/api/preferences';

const header = { title: 'Preferences', back: '/jobs' };

function PreferencesEditor({ saved }: { saved: Preferences }): ReactElement {
  const form = usePreferencesForm(saved);
  const { errors, isDirty } = form.formState;
  const values = form.watch();
  const change = (changes: Partial<typeof values>): void =>
    form.setValues(changes, { shouldDirty: true, shouldValidate: true });

  return (
    <Screen
      {...header}
      banner={<OfflineBanner message="Reconnect to save." />}
      footer={
        <>
          <FailureBanner error={form.failure} onRetry={form.submit} />
          <Button label="Save" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <SubjectChoice value={values.subjects} onChange={(subjects) => change({ subjects })} />
      <DistanceChoice
        value={values.maxDistanceMiles}
        onChange={(maxDistanceMiles) => change({ maxDistanceMiles })}
      />
      <HomeBase form={form} />
      <Field error={errors.alertSms?.message}>
        <AlertChannels value={values} onChange={change} />
      </Field>
      <QuietHours
        value={values.quietHours}
        error={errors.quietHours?.message}
        onChange={(quietHours) => change({ quietHours })}
      />
      <HiddenSchools
        schools={saved.hiddenSchools}
        value={values.hiddenSchoolIds}
        onChange={(hiddenSchoolIds) => change({ hiddenSchoolIds })}
      />
      <DiscardGuard unsaved={isDirty && !form.busy} />
    </Screen>
  );
}

export default function PreferencesScreen(): ReactElement {
  const preferences = usePreferences();
  if (preferences.data) return <PreferencesEditor saved={preferences.data} />;
  return (
    <Screen {...header}>
      <QueryState query={preferences}>{() => null}</QueryState>
    </Screen>
  );
}
