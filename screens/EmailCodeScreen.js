import { useState } from 'react';
import { getErrorMessage, isTransientError } from '../api/client';
import Banner from '../components/Banner';
import Button from '../components/Button';
import PageTitle from '../components/PageTitle';
import Screen from '../components/Screen';
import CodeInput, { CODE_LENGTH } from '../components/signIn/CodeInput';
import ResendCodeButton from '../components/signIn/ResendCodeButton';
import SignInHeader from '../components/signIn/SignInHeader';
import { useVerifyEmailCode } from '../hooks/useSignIn';
import { getSignUpRoute } from '../navigation/signUpRoute';
import { playWarningHaptic } from '../utils/haptics';

export default function EmailCodeScreen({ navigation, route }) {
  const { email, age } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyEmailCode();

  function submitCode(completeCode) {
    verifyCode.mutate(
      { email, code: completeCode },
      {
        // A code works once, so this screen is replaced rather than left on the stack.
        onSuccess: ({ signUpToken }) => {
          if (signUpToken) navigation.replace(...getSignUpRoute({ signUpToken, age }));
        },
        onError: (error) => {
          playWarningHaptic();
          if (!isTransientError(error)) setCode('');
        },
      },
    );
  }

  function changeCode(nextCode) {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function clearCode() {
    setCode('');
    verifyCode.reset();
  }

  return (
    <Screen
      header={<SignInHeader isSignUp={Boolean(age)} step={3} />}
      footer={
        <Button
          label="Continue"
          disabledReason={code.length < CODE_LENGTH ? 'Enter all six digits.' : undefined}
          loading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <PageTitle
        title="Check your email"
        subtitle={`Within 10 minutes, enter the code that we sent to ${email}`}
      />
      <CodeInput value={code} onChange={changeCode} isInvalid={verifyCode.isError} />
      {verifyCode.isError && <Banner tone="danger" message={getErrorMessage(verifyCode.error)} />}
      <ResendCodeButton email={email} onSent={clearCode} />
    </Screen>
  );
}
