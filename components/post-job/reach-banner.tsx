import type { Draft } from '@earlybell/domain/contract/board';
import { formatCount } from '@earlybell/domain/format';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Banner } from '@/components/ui/banner';
import { useReach } from '@/hooks/api/board';
import type { TypedJob } from './job-form';

function Reach(draft: Draft): ReactElement | null {
  const count = useReach(draft).data?.count;
  if (count === undefined) return null;
  return count === 0 ? (
    <Banner tone="warning" message="No substitute matches this job. You can still publish it." />
  ) : (
    <Banner
      icon="megaphone-outline"
      message={`This job will reach ${formatCount(count, 'substitute')}.`}
    />
  );
}

export function ReachBanner(): ReactElement | null {
  const { control } = useFormContext<TypedJob>();
  const [school, subject, dates] = useWatch({ control, name: ['school', 'subject', 'dates'] });
  if (!school || !subject) return null;
  return <Reach schoolId={school.id} subject={subject} dates={dates} />;
}
