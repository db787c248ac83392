import { SignInScreen } from './screens/SignInScreen';

export const signedOutRoutes = [{ name: 'SignIn', component: SignInScreen }];

export const onboardingRoutes = [];
