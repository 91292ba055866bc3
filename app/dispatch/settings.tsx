import type { ReactElement } from 'react';
import { SignOutButton } from '@/components/auth/sign-out-button';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { AppLockSetting } from '@/components/settings/app-lock-setting';
import { ProfileCard, ProfileHero } from '@/components/settings/profile';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { useProfileForm } from '@/hooks/auth/use-profile-form';

export default function DispatchSettingsScreen(): ReactElement {
  const profile = useProfileForm();
  return (
    <Screen
      title="Settings"
      back="/dispatch/more"
      hero={<ProfileHero />}
      banner={<OfflineBanner />}
      narrow
    >
      <SectionLabel>Profile</SectionLabel>
      <ProfileCard form={profile} />
      <SectionLabel>Account</SectionLabel>
      <AppLockSetting />
      <SignOutButton />
      <DiscardGuard unsaved={profile.formState.isDirty} />
    </Screen>
  );
}
