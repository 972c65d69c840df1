export const SIGN_UP_STEP_COUNT = 4;

/**
 * Returns the `[name, params]` that follow a verified identity with no account. A user who came
 * through "Sign in" has not given their `age` yet.
 */
export function getSignUpRoute({ signUpToken, age, displayName }) {
  return [age ? 'CreateProfile' : 'AgeCheck', { signUpToken, age, displayName }];
}
