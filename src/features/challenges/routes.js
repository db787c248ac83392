import { ChallengeFormScreen } from './screens/ChallengeFormScreen';
import { ChallengeScreen } from './screens/ChallengeScreen';
import { MandateScreen } from './screens/MandateScreen';
import { SlotGridScreen, SlotSearchScreen } from './screens/SlotPickerScreens';

export const challengeRoutes = [
  {
    name: 'Challenge',
    component: ChallengeScreen,
    path: 'challenges/:challengeId',
  },
  { name: 'ChallengeForm', component: ChallengeFormScreen },
  { name: 'ChallengeSlotSearch', component: SlotSearchScreen },
  { name: 'ChallengeSlotGrid', component: SlotGridScreen },
  { name: 'ChallengeMandate', component: MandateScreen },
];
