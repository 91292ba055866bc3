import type { ReactElement } from 'react';
import { DispatchContact } from '@/components/contact/dispatch-contact';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { HeroCard } from '@/components/ui/hero-card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/auth/use-me';

export default function ContactScreen(): ReactElement {
  const { employeeId } = useMe();
  return (
    <Screen
      title="Contact"
      eyebrow="Reach the dispatch team"
      hero={
        <HeroCard
          overline="Your employee ID"
          title={employeeId}
          subtitle="Have it ready when you call."
        />
      }
      banner={<OfflineBanner message="A call needs only a phone signal." />}
    >
      <DispatchContact employeeId={employeeId} />
      <Text variant="label" className="px-4 text-center">
        Sick, running late or unable to work an assignment? Call, so that the class gets covered in
        time.
      </Text>
    </Screen>
  );
}
