import { formatPhone } from '@earlybell/domain/phone';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/ui/query-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useConfig } from '@/hooks/api/config';
import { callLink, emailLink } from '@/utils/contact-links';
import { ContactCard } from './contact-card';

/** Call dispatch and Email dispatch. `employeeId` goes in the email's subject. */
export function DispatchContact({ employeeId }: { employeeId?: string }): ReactElement {
  return (
    <QueryState query={useConfig()} skeleton={<Skeleton rows={2} />}>
      {({ dispatch: { phone, email } }) => (
        <>
          <ContactCard
            kind="phone"
            label="Call dispatch"
            shown={formatPhone(phone)}
            link={callLink(phone)}
          />
          <ContactCard
            kind="email"
            label="Email dispatch"
            shown={email}
            link={emailLink(email, employeeId)}
          />
        </>
      )}
    </QueryState>
  );
}
