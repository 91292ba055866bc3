import type { School } from '@earlybell/domain/contract/shapes';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors } from '@/constants/theme';
import { useOnline } from '@/hooks/device/use-online';

const STREET_DEGREES = 0.008;
const ZIP_DEGREES = 0.06;

// Android crashes on a map with no key, and Expo Go for iOS is built without Google's map.
const hasGoogleMap = (): boolean =>
  Constants.expoConfig?.extra?.hasMapsKey === true &&
  !(Platform.OS === 'ios' && isRunningInExpoGo());

/** A still map. A school placed by its ZIP gets its neighbourhood and no pin. */
export function SchoolMap({ school }: { school: School }): ReactElement | null {
  const online = useOnline();
  if (!online || !hasGoogleMap()) return null;

  const centre = { latitude: school.lat, longitude: school.lng };
  const span = school.approximate ? ZIP_DEGREES : STREET_DEGREES;
  return (
    <View
      accessible
      role="img"
      aria-label={`Map around ${school.name}`}
      className="pointer-events-none h-32 bg-neutral-tint"
    >
      <MapView
        provider={PROVIDER_GOOGLE}
        region={{ ...centre, latitudeDelta: span, longitudeDelta: span }}
        toolbarEnabled={false}
        liteMode
        style={StyleSheet.absoluteFill}
      >
        {!school.approximate && <Marker coordinate={centre} pinColor={colors.action.DEFAULT} />}
      </MapView>
    </View>
  );
}
