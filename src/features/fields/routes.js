import { FieldDetailScreen } from './screens/FieldDetailScreen';

export const fieldRoutes = [
  {
    name: 'FieldDetail',
    component: FieldDetailScreen,
    path: 'fields/:fieldId',
  },
];
