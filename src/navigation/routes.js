import { bookingRoutes } from '../features/bookings/routes';
import { campaignRoutes } from '../features/campaigns/routes';
import { checkoutRoutes } from '../features/checkout/routes';
import { dashboardRoutes } from '../features/dashboard/routes';
import { fieldRoutes } from '../features/fields/routes';
import { matchRoutes } from '../features/matches/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { ownerScheduleRoutes } from '../features/ownerSchedule/routes';
import { ownerVenueRoutes } from '../features/ownerVenues/routes';
import { playerRoutes } from '../features/players/routes';
import { teamRoutes } from '../features/teams/routes';

/** Every screen that is pushed over the tabs, as `{name, component, path?, options?}`. */
export const signedInRoutes = [
  ...bookingRoutes,
  ...campaignRoutes,
  ...checkoutRoutes,
  ...dashboardRoutes,
  ...fieldRoutes,
  ...matchRoutes,
  ...notificationRoutes,
  ...ownerScheduleRoutes,
  ...ownerVenueRoutes,
  ...playerRoutes,
  ...teamRoutes,
];
