import { optionalShortText } from '@earlybell/domain/contract/fields';
import { preferenceFields, type Preferences } from '@earlybell/domain/contract/preferences';
import { router } from 'expo-router';
import { z } from 'zod';
import { useToast } from '@/components/ui/toast';
import { useGeocode } from '@/hooks/api/places';
import { useSavePreferences } from '@/hooks/api/preferences';
import { useActionForm, type ActionForm } from '@/hooks/use-action-form';

const schema = preferenceFields
  .omit({ homeLat: true, homeLng: true, homeLabel: true, weekdaysOff: true })
  .required()
  .extend({
    address: optionalShortText,
    /** Null while `address` has not been looked up. The device's own position has no label. */
    home: z.object({ lat: z.number(), lng: z.number(), label: z.string().nullable() }).nullable(),
  });

type Values = z.output<typeof schema>;
export type PreferencesForm = ActionForm<Values>;

function valuesOf({
  homeLat: lat,
  homeLng: lng,
  homeLabel: label,
  homeTimeZone,
  weekdaysOff,
  hiddenSchools,
  ...choices
}: Preferences): Values {
  return {
    ...choices,
    address: label ?? '',
    home: lat === null || lng === null ? null : { lat, lng, label },
    hiddenSchoolIds: hiddenSchools.map(({ id }) => id),
  };
}

export function usePreferencesForm(saved: Preferences): PreferencesForm {
  const save = useSavePreferences();
  const geocode = useGeocode();
  const toast = useToast();

  const form: PreferencesForm = useActionForm({
    schema,
    saved: valuesOf(saved),
    async action({ address, home: placed, ...choices }) {
      const showField = { onError: () => form.setFocus('address') };
      const home =
        placed ?? (address ? await geocode.mutateAsync({ body: { address } }, showField) : null);
      const { lat: homeLat = null, lng: homeLng = null, label: homeLabel = null } = home ?? {};
      form.reset(
        valuesOf(await save.mutateAsync({ body: { ...choices, homeLat, homeLng, homeLabel } })),
        { keepDirtyValues: false },
      );
      const moved = homeLabel !== null && homeLabel !== saved.homeLabel;
      toast.show(moved ? `Saved. Your home base is near ${homeLabel}.` : 'Preferences saved.');
      router.dismissTo('/jobs');
    },
  });
  return form;
}
