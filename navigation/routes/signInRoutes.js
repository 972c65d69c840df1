import AgeCheckScreen from '../../screens/AgeCheckScreen';
import CreateProfileScreen from '../../screens/CreateProfileScreen';
import EmailCodeScreen from '../../screens/EmailCodeScreen';
import EmailScreen from '../../screens/EmailScreen';
import WelcomeScreen from '../../screens/WelcomeScreen';

export const signInRoutes = {
  Welcome: { component: WelcomeScreen },
  AgeCheck: { component: AgeCheckScreen },
  Email: { component: EmailScreen },
  EmailCode: { component: EmailCodeScreen },
  CreateProfile: { component: CreateProfileScreen },
};
