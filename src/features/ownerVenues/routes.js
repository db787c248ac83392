import { ComplexFormScreen } from './screens/ComplexFormScreen';
import { ComplexSetupScreen } from './screens/ComplexSetupScreen';
import { FieldFormScreen } from './screens/FieldFormScreen';
import { FieldPhotosScreen } from './screens/FieldPhotosScreen';
import { PayoutAccountScreen } from './screens/PayoutAccountScreen';
import { PricingRulesScreen } from './screens/PricingRulesScreen';

export const ownerVenueRoutes = [
  { name: 'ComplexForm', component: ComplexFormScreen },
  {
    name: 'ComplexSetup',
    component: ComplexSetupScreen,
    path: 'owner/complexes/:complexId',
  },
  { name: 'PayoutAccount', component: PayoutAccountScreen },
  { name: 'FieldForm', component: FieldFormScreen },
  {
    name: 'FieldPhotos',
    component: FieldPhotosScreen,
    path: 'owner/fields/:fieldId/photos',
  },
  {
    name: 'PricingRules',
    component: PricingRulesScreen,
    path: 'owner/fields/:fieldId/prices',
  },
];
