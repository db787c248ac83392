import { ClosureScreen } from './screens/ClosureScreen';
import { EditCustomerScreen } from './screens/EditCustomerScreen';
import { MoveBookingScreen } from './screens/MoveBookingScreen';
import { NewReservationScreen } from './screens/NewReservationScreen';
import { OwnerBookingScreen } from './screens/OwnerBookingScreen';
import { ReservationInvitationScreen } from './screens/ReservationInvitationScreen';

export const ownerScheduleRoutes = [
  { name: 'NewReservation', component: NewReservationScreen },
  { name: 'Closure', component: ClosureScreen },
  {
    name: 'OwnerBooking',
    component: OwnerBookingScreen,
    path: 'owner/bookings/:bookingId',
  },
  { name: 'EditCustomer', component: EditCustomerScreen },
  { name: 'MoveBooking', component: MoveBookingScreen },
  {
    name: 'ReservationInvitation',
    component: ReservationInvitationScreen,
    path: 'reservations/:reservationId',
  },
];
