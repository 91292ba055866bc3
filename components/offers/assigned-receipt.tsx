import type { Offer } from '@earlybell/domain/contract/shapes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { SuccessReceipt } from '@/components/ui/success-receipt';
import { summariseOffer } from '@/utils/offer-text';

export function AssignedReceipt({ offer }: { offer: Offer }): ReactElement {
  return (
    <SuccessReceipt
      title="Assigned"
      message="If your plans change, contact dispatch."
      rows={summariseOffer(offer)}
    >
      <Button label="View assignment" onPress={() => router.replace(`/assignments/${offer.id}`)} />
      <Button label="Back to jobs" variant="secondary" onPress={() => router.dismissTo('/jobs')} />
    </SuccessReceipt>
  );
}
