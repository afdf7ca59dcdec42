import type { ScreenList } from '../../navigation/screenList';
import { SignInScreen } from './SignInScreen';

export const authScreens = {
  SignIn: { getComponent: () => SignInScreen, link: 'sign-in' },
} satisfies ScreenList;
