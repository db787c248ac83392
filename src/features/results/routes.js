import {
  AmendResultScreen,
  DisputeResultScreen,
  ReportResultScreen,
} from './screens/ResultFormScreens';

export const resultRoutes = [
  {
    name: 'ReportResult',
    component: ReportResultScreen,
    path: 'matches/:matchId/report',
  },
  {
    name: 'AmendResult',
    component: AmendResultScreen,
    path: 'matches/:matchId/amend',
  },
  {
    name: 'DisputeResult',
    component: DisputeResultScreen,
    path: 'matches/:matchId/dispute',
  },
];
