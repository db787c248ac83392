import { CostSplitScreen } from './screens/CostSplitScreen';

export const costSharingRoutes = [
  {
    name: 'CostSplit',
    component: CostSplitScreen,
    path: 'matches/:matchId/cost-split',
  },
];
