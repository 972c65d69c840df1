import { useState } from 'react';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import Header from '../components/Header';
import AvatarPhotoButtons from '../components/profile/AvatarPhotoButtons';
import ProfileFields, { getIncompleteReason } from '../components/profile/ProfileFields';
import Screen from '../components/Screen';
import { useAuth } from '../context/AuthContext';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useUpdateMe } from '../hooks/useMe';
import { useScrollToError } from '../hooks/useScrollToError';
import useToast from '../hooks/useToast';

export default function EditProfileScreen({ navigation }) {
  const { user } = useAuth();
  const { displayName, username, avatarColor } = user;
  const [profile, setProfile] = useState({ displayName, username, avatarColor });
  const updateMe = useUpdateMe();
  const { showToast } = useToast();
  const edits = Object.entries(profile).filter(([field, value]) => value !== user[field]);
  const discardPrompt = useDiscardPrompt(edits.length > 0);
  const scrollRef = useScrollToError(updateMe.error);
  const incompleteReason = getIncompleteReason(profile);

  function changeProfile(nextProfile) {
    setProfile(nextProfile);
    if (updateMe.isError) updateMe.reset();
  }

  function leaveScreen() {
    discardPrompt.allowLeave();
    navigation.goBack();
  }

  function saveProfile() {
    if (incompleteReason || updateMe.isPending) return;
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
      <ConfirmSheet
        visible={discardPrompt.isPrompting}
        title="Discard your changes?"
        message="Your profile will stay as it was."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={discardPrompt.confirmLeave}
        onClose={discardPrompt.cancelLeave}
      />
    </Screen>
  );
}
