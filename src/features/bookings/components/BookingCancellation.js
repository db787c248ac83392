import { useState } from 'react';
import { useReleaseHoldMutation } from '../../../api';
import { Button } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { isCheckoutHold } from '../bookingAmounts';
import { CancellationSheet } from './CancellationSheet';
import { CancellationTerms } from './CancellationTerms';

/** Cancels a confirmed booking, or releases an unpaid hold, if the user may. */
export function BookingCancellation({ booking }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [releaseHold] = useReleaseHoldMutation();
  const [releaseSlot, isReleasing] = useAsyncAction(() =>
    releaseHold({ bookingId: booking.id }).unwrap(),
  );
  return (
    <>
      {isCheckoutHold(booking) && (
        <Button
          requiresNetwork
          variant="danger"
          label="Release this slot"
          isLoading={isReleasing}
          onPress={releaseSlot}
        />
      )}
      {booking.canCancel && (
        <>
          <CancellationTerms booking={booking} />
          <Button
            requiresNetwork
            variant="danger"
            label="Cancel booking"
            onPress={() => setIsSheetVisible(true)}
          />
        </>
      )}
      <CancellationSheet
        booking={booking}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
