import type { ReactElement } from 'react';
import { PushBanner } from '@/components/alerts/push-banner';
import { SignOutButton } from '@/components/auth/sign-out-button';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { AppLockSetting } from '@/components/settings/app-lock-setting';
import { DeleteMyData } from '@/components/settings/delete-my-data';
import { JobSettings } from '@/components/settings/job-settings';
import { LocationBanner } from '@/components/settings/location-banner';
import { ProfileCard, ProfileHero } from '@/components/settings/profile';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { useProfileForm } from '@/hooks/auth/use-profile-form';

export default function SettingsScreen(): ReactElement {
  const profile = useProfileForm();
  return (
    <Screen
      title="Settings"
      hero={<ProfileHero />}
      banner={<OfflineBanner message="Changes need a connection." />}
    >
      <PushBanner />
      <LocationBanner />
      <SectionLabel>Jobs and alerts</SectionLabel>
      <JobSettings profile={profile} />
      <SectionLabel>Profile</SectionLabel>
      <ProfileCard form={profile} />
      <SectionLabel>Account</SectionLabel>
      <AppLockSetting />
      <SignOutButton />
      <DeleteMyData />
    </Screen>
  );
}
