import SignInScreen from '../../screens/auth/SignInScreen';
import SignUpScreen from '../../screens/auth/SignUpScreen';
import WelcomeScreen from '../../screens/auth/WelcomeScreen';

export default {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  SignIn: SignInScreen,
};
