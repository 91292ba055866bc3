import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { homeScreens } from '@/constants/home-screens';
import { useStoreState } from '@/store';

export default function AuthLayout(): ReactElement {
  const { current, destination } = useStoreState((state) => state.session);
  if (current) return <Redirect href={destination ?? homeScreens[current.employee.role]} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
