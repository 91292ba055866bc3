import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { homeScreens } from '@/constants/home-screens';
import { useStoreState } from '@/store';

export default function Entrance(): ReactElement {
  const role = useStoreState((state) => state.session.current?.employee.role);
  return <Redirect href={role ? homeScreens[role] : '/sign-in'} />;
}
