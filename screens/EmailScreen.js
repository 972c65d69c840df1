import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { getErrorMessage } from '../api/client';
import Button from '../components/Button';
import PageTitle from '../components/PageTitle';
import Screen from '../components/Screen';
import AppleSignInOption from '../components/signIn/AppleSignInOption';
import SignInHeader from '../components/signIn/SignInHeader';
import TextField from '../components/TextField';
import { useRequestEmailCode } from '../hooks/useSignIn';
import { getSignUpRoute } from '../navigation/signUpRoute';

const MAX_EMAIL_LENGTH = 320;

/** `route.params.age` is set when the user came through "Get started". */
export default function EmailScreen({ navigation, route }) {
  const age = route.params?.age;
  const [text, setText] = useState('');
  const requestCode = useRequestEmailCode();
  const email = text.trim();

  function submitEmail() {
    if (!email || requestCode.isPending) return;
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('EmailCode', { email, age }),
    });
  }

  function changeText(nextText) {
    setText(nextText);
    if (requestCode.isError) requestCode.reset();
  }

  return (
    <Screen
      header={<SignInHeader isSignUp={Boolean(age)} step={2} />}
      footer={
        <Button
          label="Send code"
          disabledReason={email ? undefined : 'Enter your email to continue.'}
          loading={requestCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <PageTitle
        title={age ? "What's your email?" : 'Welcome back'}
        subtitle="We'll email you a six-digit code. No password needed."
      />
      <TextField
        label="Email"
        icon={Mail}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        maxLength={MAX_EMAIL_LENGTH}
        value={text}
        error={requestCode.error && getErrorMessage(requestCode.error)}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
      />
      <AppleSignInOption
        onNewUser={(identity) => navigation.navigate(...getSignUpRoute({ ...identity, age }))}
      />
    </Screen>
  );
}
