export const hasCheckoutRoute = navigation =>
  navigation.getState().routes.some(route => route.name === 'Checkout');

/** Replaces the current screen with a new payment's receipt. A checkout also closes its grid. */
export function openReceipt(navigation, payment) {
  const params = {
    bookingId: payment.bookingId,
    paymentId: payment.id,
    isNew: true,
  };
  if (!hasCheckoutRoute(navigation)) {
    navigation.replace('Receipt', params);
    return;
  }
  const tabs = navigation
    .getState()
    .routes.find(route => route.name === 'Tabs');
  navigation.reset({
    index: 1,
    routes: [tabs ?? { name: 'Tabs' }, { name: 'Receipt', params }],
  });
}
