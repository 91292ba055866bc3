import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useGeocode } from '@/hooks/api/places';
import { currentPosition, useLocationPermission } from '@/hooks/device/position';
import type { PreferencesForm } from './use-preferences-form';

const POSITION_WAIT_MS = 10_000;

export function HomeBase({ form }: { form: PreferencesForm }): ReactElement {
  const { control, setError, clearErrors, getValues } = form;
  const {
    field: { ref, ...address },
    fieldState,
  } = useController({ control, name: 'address' });
  const { field: home } = useController({ control, name: 'home' });
  const [locating, setLocating] = useState(false);
  const permission = useLocationPermission();
  const geocode = useGeocode();

  function lookUp(): void {
    if (home.value || !address.value.trim()) return;
    const stillTyped = (): boolean => getValues('address') === address.value;
    geocode.mutate(
      { body: { address: address.value } },
      {
        onSuccess: (place) => stillTyped() && home.onChange(place),
        onError: ({ message }) => stillTyped() && setError('address', { message }),
      },
    );
  }

  async function locate(): Promise<void> {
    setLocating(true);
    const allowed = await permission.ask();
    const position = allowed && (await currentPosition(POSITION_WAIT_MS));
    setLocating(false);
    if (!position) {
      const cause = allowed
        ? 'Your location could not be found.'
        : 'Location is off for Earlybell.';
      return setError('address', { message: `${cause} Type your address or ZIP code instead.` });
    }
    clearErrors('address');
    address.onChange('');
    home.onChange({ ...position, label: null });
  }

  return (
    <Card className="gap-2">
      <Text variant="heading">Home base</Text>
      <TextField
        ref={ref}
        label="Home base"
        labelHidden
        icon="home-outline"
        placeholder="Address or ZIP code"
        autoComplete="postal-code"
        autoCorrect={false}
        returnKeyType="search"
        value={address.value}
        error={fieldState.error?.message}
        hint={
          home.value
            ? undefined
            : 'Type it or use your location, to find jobs near you. Dispatch never sees it.'
        }
        onChangeText={(typed) => {
          clearErrors('address');
          address.onChange(typed);
          home.onChange(null);
        }}
        onBlur={lookUp}
        trailing={
          <IconButton
            icon="locate"
            label="Use current location"
            variant="plain"
            tone="action"
            busy={locating}
            onPress={() => void locate()}
          />
        }
      />
      {home.value && (
        <View role="status" className="flex-row items-center gap-1.5">
          <Icon name="checkmark-circle" size={16} tone="success" />
          <Text variant="label" tone="success" className="flex-1">
            {home.value.label ? `Near ${home.value.label}` : 'Set from your location'}
          </Text>
        </View>
      )}
    </Card>
  );
}
