import Button from '../components/Button';
import DiscardSheet from '../components/DiscardSheet';
import Header from '../components/Header';
import AvatarPhotoButtons from '../components/profile/AvatarPhotoButtons';
import ProfileFields from '../components/profile/ProfileFields';
import Screen from '../components/Screen';
import { useAuth } from '../context/AuthContext';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useUpdateMe } from '../hooks/useMe';
import { useProfileForm } from '../hooks/useProfileForm';
import useToast from '../hooks/useToast';

export default function EditProfileScreen({ navigation }) {
  const { user } = useAuth();
  const { displayName, username, avatarColor } = user;
  const updateMe = useUpdateMe();
  const { profile, changeProfile, incompleteReason, canSubmit, scrollRef } = useProfileForm(
    { displayName, username, avatarColor },
    updateMe,
  );
  const { showToast } = useToast();
  const edits = Object.entries(profile).filter(([field, value]) => value !== user[field]);
  const discardPrompt = useDiscardPrompt(edits.length > 0);

  function leaveScreen() {
    discardPrompt.allowLeave();
    navigation.goBack();
  }

  function saveProfile() {
    if (!canSubmit) return;
    if (edits.length === 0) {
      leaveScreen();
      return;
    }
    updateMe.mutate(Object.fromEntries(edits), {
      onSuccess: () => {
        showToast('Profile saved.');
        leaveScreen();
      },
    });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title="Edit profile" />}
      footer={
        <Button
          label="Save"
          disabledReason={incompleteReason}
          loading={updateMe.isPending}
          onPress={saveProfile}
        />
      }
    >
      <ProfileFields
        profile={profile}
        avatarUrl={user.avatarUrl}
        error={updateMe.error}
        photoActions={<AvatarPhotoButtons hasPhoto={Boolean(user.avatarUrl)} />}
        onChange={changeProfile}
        onSubmit={saveProfile}
      />
      <DiscardSheet prompt={discardPrompt} message="Your profile will stay as it was." />
    </Screen>
  );
}
