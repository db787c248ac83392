import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useGetBookingQuery } from '../../../api';
import {
  EmptyState,
  FormFooter,
  Notice,
  ProcessorPage,
  QueryState,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useCountdown } from '../../../hooks/useCountdown';
import { useSocketEvent } from '../../../services/socket/socketHooks';
import { showToast } from '../../../store/toastSlice';
import { HoldCountdown } from '../components/HoldCountdown';
import { Spinner } from '../components/Spinner';
import { hasCheckoutRoute, openReceipt } from '../openReceipt';
import { usePaymentRefresh } from '../usePayment';

const REFRESH_INTERVAL_MS = 5000;

function PendingPayment({ payment, isHoldOver }) {
  const refreshPayment = usePaymentRefresh(payment);

  useSocketEvent('payment.confirmed', refreshPayment);
  useEffect(() => {
    const timer = setInterval(refreshPayment, REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      // The user may have paid just before closing the page.
      refreshPayment();
    };
  }, [refreshPayment]);

  return (
    <>
      <ProcessorPage url={payment.url} onPageLoad={refreshPayment} />
      {isHoldOver && (
        <FormFooter>
          <Notice
            tone="warning"
            message="This slot is no longer held for you. If you pay and we can't book it, you get a full refund."
          />
        </FormFooter>
      )}
    </>
  );
}

/** Leaves the Payment screen once the API reports an outcome of `payment`. */
function usePaymentOutcome(navigation, payment) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !payment || payment.status === 'pending') {
      return;
    }
    if (payment.approvedAt) {
      openReceipt(navigation, payment);
      return;
    }
    // Checkout shows the failure itself.
    if (!hasCheckoutRoute(navigation)) {
      dispatch(showToast("Payment declined. You weren't charged."));
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('Tabs');
    }
  }, [dispatch, isFocused, navigation, payment]);
}

/** Collects any payment of the user toward a booking. */
export function PaymentScreen({ navigation, route }) {
  const { bookingId, paymentId } = route.params;
  const query = useGetBookingQuery({ bookingId });
  const booking = query.currentData;
  const payment = booking?.payments.find(({ id }) => id === paymentId);
  const secondsLeft = useCountdown(
    booking?.holdSecondsLeft,
    query.fulfilledTimeStamp,
  );
  const spinner = <Spinner message="Checking your payment" />;
  usePaymentOutcome(navigation, payment);

  function renderPayment() {
    if (payment?.status === 'pending' && payment.url) {
      const isHoldOver = booking.status === 'cancelled' || secondsLeft === 0;
      return <PendingPayment payment={payment} isHoldOver={isHoldOver} />;
    }
    if (query.isFetching || (payment && payment.status !== 'pending')) {
      return spinner;
    }
    return (
      <EmptyState
        icon="credit-card-off-outline"
        tone="neutral"
        title="This payment didn't open"
        message="Try again, or go back and start it from the booking."
        actionLabel="Try again"
        onAction={query.refetch}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Payment">
        <HoldCountdown secondsLeft={secondsLeft} />
      </ScreenHeader>
      <QueryState query={query} skeleton={spinner}>
        {renderPayment}
      </QueryState>
    </Screen>
  );
}
