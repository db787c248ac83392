import { SettlementScreen } from './screens/SettlementScreen';

export const dashboardRoutes = [
  { name: 'Settlement', component: SettlementScreen },
];
