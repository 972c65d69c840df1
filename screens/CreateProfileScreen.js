import Button from '../components/Button';
import PageTitle from '../components/PageTitle';
import ProfileFields from '../components/profile/ProfileFields';
import Screen from '../components/Screen';
import WizardHeader from '../components/WizardHeader';
import { useProfileForm } from '../hooks/useProfileForm';
import { useSignUp } from '../hooks/useSignIn';
import { SIGN_UP_STEP_COUNT } from '../navigation/signUpRoute';
import { avatarColors } from '../styles';
import { playSuccessHaptic, playWarningHaptic } from '../utils/haptics';

export default function CreateProfileScreen({ route }) {
  const { signUpToken, age, displayName } = route.params;
  const signUp = useSignUp();
  const { profile, changeProfile, incompleteReason, canSubmit, scrollRef } = useProfileForm(
    () => ({
      displayName: displayName ?? '',
      username: '',
      avatarColor: Math.floor(Math.random() * avatarColors.length),
    }),
    signUp,
  );

  function submitProfile() {
    if (!canSubmit) return;
    signUp.mutate(
      { signUpToken, ...age, ...profile },
      { onSuccess: playSuccessHaptic, onError: playWarningHaptic },
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<WizardHeader step={SIGN_UP_STEP_COUNT} stepCount={SIGN_UP_STEP_COUNT} />}
      footer={
        <Button
          label="Create account"
          disabledReason={incompleteReason}
          loading={signUp.isPending}
          onPress={submitProfile}
        />
      }
    >
      <PageTitle title="Make it yours" subtitle="This is how friends see you on a crawl." />
      <ProfileFields
        profile={profile}
        error={signUp.error}
        onChange={changeProfile}
        onSubmit={submitProfile}
      />
    </Screen>
  );
}
