import type { ScreenEntry } from '../../types/screens';
import { EmailCodeScreen } from '../auth/EmailCodeScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { SignUpScreen } from '../auth/SignUpScreen';
import { WelcomeScreen } from '../auth/WelcomeScreen';

export const signedOutScreens: ScreenEntry[] = [
  { name: 'Welcome', path: '', tab: 'Welcome', component: WelcomeScreen },
  { name: 'SignUp', path: 'sign-up', tab: 'Welcome', component: SignUpScreen },
  { name: 'SignIn', path: 'sign-in', tab: 'Welcome', component: SignInScreen },
  { name: 'EmailCode', path: 'code', tab: 'Welcome', component: EmailCodeScreen },
  // An invitation's link asks for a code, and is followed again once she is signed in.
  { name: 'StartPlans', path: 'start', tab: 'Welcome', component: EmailCodeScreen },
];
