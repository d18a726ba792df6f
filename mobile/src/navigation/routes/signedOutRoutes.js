import ResetPasswordScreen from '../../screens/auth/ResetPasswordScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import SignUpScreen from '../../screens/auth/SignUpScreen';
import WelcomeScreen from '../../screens/auth/WelcomeScreen';
import SupportScreen from '../../screens/support/SupportScreen';

export default {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  SignIn: SignInScreen,
  ResetPassword: ResetPasswordScreen,
  Support: SupportScreen,
};
