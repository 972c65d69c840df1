import { SIGN_UP_STEP_COUNT } from '../../navigation/signUpRoute';
import Header from '../Header';
import WizardHeader from '../WizardHeader';

/** The email steps show progress only during sign-up. */
export default function SignInHeader({ isSignUp, step }) {
  return isSignUp ? <WizardHeader step={step} stepCount={SIGN_UP_STEP_COUNT} /> : <Header />;
}
