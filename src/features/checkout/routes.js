import { CheckoutScreen } from './screens/CheckoutScreen';
import { PaymentScreen } from './screens/PaymentScreen';
import { ReceiptScreen } from './screens/ReceiptScreen';

export const checkoutRoutes = [
  { name: 'Checkout', component: CheckoutScreen, path: 'checkout/:fieldId' },
  {
    name: 'Payment',
    component: PaymentScreen,
    path: 'bookings/:bookingId/payments/:paymentId',
  },
  {
    name: 'Receipt',
    component: ReceiptScreen,
    path: 'bookings/:bookingId/receipts/:paymentId',
  },
];
