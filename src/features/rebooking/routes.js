import { CalendarSubscriptionScreen } from './screens/CalendarSubscriptionScreen';

export const rebookingRoutes = [
  {
    name: 'CalendarSubscription',
    component: CalendarSubscriptionScreen,
    path: 'calendar',
  },
];
