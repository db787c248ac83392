import { EmailCodeScreen } from './screens/EmailCodeScreen';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { SignInScreen } from './screens/SignInScreen';

export const signedOutRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'EmailCode', component: EmailCodeScreen },
];

export const onboardingRoutes = [
  { name: 'Onboarding', component: OnboardingScreen },
];
