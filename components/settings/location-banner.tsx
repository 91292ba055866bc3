import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { useLocationPermission } from '@/hooks/device/position';

const EFFECT = 'Punches save without a place, and your home base must be typed.';

export function LocationBanner(): ReactElement | null {
  if (useLocationPermission().state !== 'denied') return null;
  const remedy =
    Platform.OS === 'web'
      ? { message: `${EFFECT} Allow it in your browser’s settings for this site.` }
      : { message: EFFECT, action: { label: 'Open settings', onPress: Linking.openSettings } };
  return <Banner tone="warning" icon="location-outline" lead="Location is off." {...remedy} />;
}
