import type { DispatchJob } from '@earlybell/domain/contract/shapes';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { PostJobForm } from '@/components/post-job/post-job-form';
import { PostedReceipt } from '@/components/post-job/posted-receipt';
import { Screen } from '@/components/ui/screen';

export default function PostJobScreen(): ReactElement {
  const { like } = useLocalSearchParams<{ like?: string }>();
  const [posted, setPosted] = useState<DispatchJob>();
  const startNext = useCallback(() => setPosted(undefined), []);
  // Whoever comes back to this tab has another job to post.
  useFocusEffect(startNext);

  return (
    <Screen
      title="Post Job"
      eyebrow="Times are the school’s own"
      banner={<OfflineBanner message="What you type stays here until you can publish." />}
      narrow
    >
      {posted ? (
        <PostedReceipt job={posted} onNext={startNext} />
      ) : (
        <PostJobForm like={like} onPosted={setPosted} />
      )}
    </Screen>
  );
}
