import { bookingRoutes } from '../features/bookings/routes';
import { campaignRoutes } from '../features/campaigns/routes';
import { challengeRoutes } from '../features/challenges/routes';
import { chatRoutes } from '../features/chat/routes';
import { checkoutRoutes } from '../features/checkout/routes';
import { costSharingRoutes } from '../features/costSharing/routes';
import { dashboardRoutes } from '../features/dashboard/routes';
import { fieldRoutes } from '../features/fields/routes';
import { matchDayRoutes } from '../features/matchDay/routes';
import { matchRoutes } from '../features/matches/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { ownerScheduleRoutes } from '../features/ownerSchedule/routes';
import { ownerVenueRoutes } from '../features/ownerVenues/routes';
import { playerRoutes } from '../features/players/routes';
import { rebookingRoutes } from '../features/rebooking/routes';
import { reputationRoutes } from '../features/reputation/routes';
import { resultRoutes } from '../features/results/routes';
import { settingsRoutes } from '../features/settings/routes';
import { teamRoutes } from '../features/teams/routes';
import { tournamentRoutes } from '../features/tournaments/routes';

/** Every screen that is pushed over the tabs, as `{name, component, path?, options?}`. */
export const signedInRoutes = [
  ...bookingRoutes,
  ...campaignRoutes,
  ...challengeRoutes,
  ...chatRoutes,
  ...checkoutRoutes,
  ...costSharingRoutes,
  ...dashboardRoutes,
  ...fieldRoutes,
  ...matchDayRoutes,
  ...matchRoutes,
  ...notificationRoutes,
  ...ownerScheduleRoutes,
  ...ownerVenueRoutes,
  ...playerRoutes,
  ...rebookingRoutes,
  ...reputationRoutes,
  ...resultRoutes,
  ...settingsRoutes,
  ...teamRoutes,
  ...tournamentRoutes,
];
