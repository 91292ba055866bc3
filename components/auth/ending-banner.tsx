import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { useStoreState } from '@/store';
import type { Ending } from '@/store/slices/session';

const banners: Record<Ending, ComponentProps<typeof Banner>> = {
  expired: { lead: 'Your session has ended.', message: 'Sign in to continue.' },
  deletion_requested: {
    tone: 'success',
    lead: 'Deletion requested.',
    message: 'Your alerts are off, and dispatch will erase your data.',
  },
};

/** Tells someone why they are back at Sign In. */
export function EndingBanner(): ReactElement | null {
  const ending = useStoreState((state) => state.session.ending);
  return ending && <Banner {...banners[ending]} />;
}
