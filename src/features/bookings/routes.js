import { BookingDetailScreen } from './screens/BookingDetailScreen';
import { BookingsScreen } from './screens/BookingsScreen';

export const bookingRoutes = [
  { name: 'Bookings', component: BookingsScreen, path: 'bookings' },
  {
    name: 'BookingDetail',
    component: BookingDetailScreen,
    path: 'bookings/:bookingId',
  },
];
