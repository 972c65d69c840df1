import AtSign from 'lucide-react-native/icons/at-sign';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCode, getErrorMessage } from '../../api/client';
import { spacing } from '../../styles';
import Avatar from '../Avatar';
import Banner from '../Banner';
import TextField from '../TextField';
import AvatarColorPicker from './AvatarColorPicker';

const MAX_DISPLAY_NAME_LENGTH = 40;
const MAX_USERNAME_LENGTH = 20;

function getInvalidField(error) {
  const code = getErrorCode(error) ?? '';
  if (code.includes('username')) return 'username';
  return code.includes('display_name') ? 'displayName' : null;
}

/**
 * Edits `profile`: `{displayName, username, avatarColor}`. `error` is the last refusal, displayed
 * beside the field that it names. `photoActions` is displayed under the avatar.
 */
export default function ProfileFields({
  profile,
  avatarUrl,
  error,
  photoActions,
  onChange,
  onSubmit,
}) {
  const usernameRef = useRef(null);
  const invalidField = getInvalidField(error);
  const getFieldError = (field) => (invalidField === field ? getErrorMessage(error) : undefined);

  return (
    <>
      <View style={styles.avatarRow}>
        <Avatar user={{ ...profile, avatarUrl }} size={88} />
        <AvatarColorPicker
          value={profile.avatarColor}
          onChange={(avatarColor) => onChange({ ...profile, avatarColor })}
        />
      </View>
      {photoActions}
      <TextField
        label="Display name"
        placeholder="What friends call you"
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        value={profile.displayName}
        error={getFieldError('displayName')}
        onChangeText={(displayName) => onChange({ ...profile, displayName })}
        onSubmitEditing={() => usernameRef.current.focus()}
      />
      <TextField
        ref={usernameRef}
        label="Username"
        icon={AtSign}
        hint="3 to 20 characters. Friends use it to find you."
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_USERNAME_LENGTH}
        value={profile.username}
        error={getFieldError('username')}
        onChangeText={(username) => onChange({ ...profile, username })}
        onSubmitEditing={onSubmit}
      />
      {error && !invalidField && <Banner tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  avatarRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.lg,
    marginVertical: spacing.sm,
  },
});
