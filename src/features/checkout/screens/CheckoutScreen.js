import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../../api';
import { QueryState, Screen, ScreenHeader } from '../../../components';
import { useCountdown } from '../../../hooks/useCountdown';
import { showToast } from '../../../store/toastSlice';
import { getDatePart } from '../../../utils/time';
import { CheckoutForm } from '../components/CheckoutForm';
import { HoldCountdown } from '../components/HoldCountdown';
import { HoldEnded } from '../components/HoldEnded';
import { Spinner } from '../components/Spinner';
import { openReceipt } from '../openReceipt';
import { useCheckoutHold } from '../useCheckoutHold';

const isRefusal = error => [409, 422].includes(error?.status);

export function CheckoutScreen({ navigation, route }) {
  const { fieldId, start } = route.params;
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const query = useCheckoutHold(route.params);
  const { currentData: booking, error } = query;
  const secondsLeft = useCountdown(
    booking?.holdSecondsLeft,
    query.fulfilledTimeStamp,
  );
  const approvedPayment = booking?.payments.find(payment => payment.approvedAt);

  const returnToGrid = useCallback(
    () =>
      navigation.popTo(
        'FieldDetail',
        { fieldId, date: start && getDatePart(start) },
        { merge: true },
      ),
    [fieldId, navigation, start],
  );

  useEffect(() => {
    if (isRefusal(error)) {
      dispatch(showToast(error.message));
      returnToGrid();
    }
  }, [dispatch, error, returnToGrid]);

  // The approval can arrive after the user has closed the processor's page.
  useEffect(() => {
    if (isFocused && approvedPayment) {
      openReceipt(navigation, approvedPayment);
    }
  }, [approvedPayment, isFocused, navigation]);

  function showPaymentError(paymentError) {
    dispatch(showToast(getErrorMessage(paymentError)));
    // A confirmed booking goes on to its receipt once it is refetched.
    if (
      navigation.isFocused() &&
      isRefusal(paymentError) &&
      paymentError.code !== 'already_confirmed'
    ) {
      returnToGrid();
    }
  }

  function renderBooking() {
    if (approvedPayment) {
      return <Spinner message="Getting your receipt" />;
    }
    return secondsLeft ? (
      <CheckoutForm booking={booking} onPaymentError={showPaymentError} />
    ) : (
      <HoldEnded
        releaseReason={booking.releaseReason}
        onRetry={query.refetch}
        onPickTime={returnToGrid}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Checkout">
        <HoldCountdown secondsLeft={secondsLeft} />
      </ScreenHeader>
      <QueryState
        query={query}
        skeleton={<Spinner message="Holding your slot" />}
      >
        {renderBooking}
      </QueryState>
    </Screen>
  );
}
