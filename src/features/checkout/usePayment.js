import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api, useCreatePaymentMutation } from '../../api';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/**
 * Returns `[openPayment, isPending]`. `requestPayment` resolves to the API's payment, which the
 * Payment screen then collects.
 */
export function useOpenPayment(requestPayment, onError) {
  const navigation = useNavigation();
  return useAsyncAction(async (...requestArguments) => {
    const { id, bookingId } = await requestPayment(...requestArguments);
    // The user may have left during the request.
    if (navigation.isFocused()) {
      navigation.navigate('Payment', { bookingId, paymentId: id });
    }
  }, onError);
}

/** Returns `[payBooking(kind), isPending]`. The API reuses an open checkout of the same kind. */
export function usePayBooking(bookingId, onError) {
  const [createPayment] = useCreatePaymentMutation();
  return useOpenPayment(
    kind => createPayment({ paymentRequest: { bookingId, kind } }).unwrap(),
    onError,
  );
}

/**
 * Has the API ask the processor about a pending `payment` on mount, in case its webhook is late
 * or lost. Returns a function that asks again.
 */
export function usePaymentRefresh(payment) {
  const dispatch = useDispatch();
  const paymentId = payment?.status === 'pending' ? payment.id : null;

  const refreshPayment = useCallback(async () => {
    if (!paymentId) {
      return;
    }
    const { data } = await dispatch(
      api.endpoints.refreshPayment.initiate({ paymentId }, { track: false }),
    );
    if (data && data.status !== 'pending') {
      dispatch(api.util.invalidateTags(['bookings']));
    }
  }, [dispatch, paymentId]);

  useEffect(() => {
    refreshPayment();
  }, [refreshPayment]);

  return refreshPayment;
}
