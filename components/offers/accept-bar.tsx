import { closedMessages, overlapRefusal, unavailableRefusal } from '@earlybell/domain/accept';
import type { OfferDetail } from '@earlybell/domain/contract/offers';
import { Refusal } from '@earlybell/domain/refusal';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DetailList } from '@/components/ui/detail-row';
import { useToast } from '@/components/ui/toast';
import { useChangeAvailability } from '@/hooks/api/availability';
import { useAcceptJob } from '@/hooks/api/offers';
import { useOnline } from '@/hooks/device/use-online';
import { summariseOffer } from '@/utils/offer-text';

/** What the server would say to an accept, as far as the phone knows. */
function obstacleTo({
  standing,
  unavailableDates: [unavailable],
  overlapDate,
}: OfferDetail): string | null {
  if (standing !== 'open' && standing !== 'yours') return closedMessages[standing];
  if (unavailable) return unavailableRefusal(unavailable).message;
  return overlapDate && overlapRefusal(overlapDate, 'your').message;
}

// Any other failure leaves the dialog open, since the accept may have gone through and is safe to repeat.
const isFinal = (error: Error | null): boolean => error instanceof Refusal && error.status === 409;

export function AcceptBar({ offer }: { offer: OfferDetail }): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const accept = useAcceptJob(offer.postingId);
  const change = useChangeAvailability();
  const online = useOnline();
  const toast = useToast();

  const refusal = isFinal(accept.error) ? accept.error?.message : undefined;
  const failure = refusal ? undefined : accept.error?.message;
  const obstacle = obstacleTo(offer) ?? refusal;
  const dates = offer.standing === 'open' ? offer.unavailableDates : [];
  const freeDates = {
    label: dates.length > 1 ? `Free ${dates.length} dates` : 'Free this date',
    busy: change.isPending,
    onPress: () =>
      change.mutate(
        { dates, unavailable: false },
        { onSuccess: accept.reset, onError: (error) => toast.error(error.message) },
      ),
  };

  return (
    <>
      {obstacle ? (
        <Banner
          key={refusal}
          tone={refusal ? 'danger' : 'warning'}
          message={obstacle}
          action={dates.length > 0 ? freeDates : undefined}
        />
      ) : null}
      {offer.standing === 'open' ? (
        <Button
          label="Accept"
          disabled={!online}
          onPress={() => {
            accept.reset();
            setConfirming(true);
          }}
        />
      ) : (
        <Button
          label="Back to jobs"
          variant="secondary"
          onPress={() => router.dismissTo('/jobs')}
        />
      )}
      <ConfirmDialog
        visible={confirming}
        title={offer.days.length > 1 ? `Accept all ${offer.days.length} days?` : 'Accept this job?'}
        message="Only dispatch can undo this."
        confirmLabel={failure ? 'Retry' : 'Accept'}
        busy={accept.isPending}
        error={failure}
        onConfirm={() =>
          accept.mutate(
            { params: { id: offer.id } },
            { onError: (error) => setConfirming(!isFinal(error)) },
          )
        }
        onCancel={() => setConfirming(false)}
      >
        <DetailList rows={summariseOffer(offer)} />
      </ConfirmDialog>
    </>
  );
}
