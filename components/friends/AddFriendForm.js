import AtSign from 'lucide-react-native/icons/at-sign';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { getErrorMessage } from '../../api/client';
import { useAuth } from '../../context/AuthContext';
import { useRequestFriendship } from '../../hooks/useFriends';
import useToast from '../../hooks/useToast';
import IconButton from '../IconButton';
import TextField from '../TextField';

const MAX_INPUT_LENGTH = 40;

export default function AddFriendForm() {
  const { user } = useAuth();
  const [text, setText] = useState('');
  const requestFriendship = useRequestFriendship();
  const { showToast } = useToast();
  const username = text.trim().replace(/^@/, '');

  function sendRequest() {
    if (!username || requestFriendship.isPending) return;
    requestFriendship.mutate(username, {
      onSuccess: ({ status, user: { displayName } }) => {
        setText('');
        showToast(
          status === 'accepted'
            ? `You and ${displayName} are now friends.`
            : `Request sent to ${displayName}.`,
        );
      },
    });
  }

  function changeText(nextText) {
    setText(nextText);
    if (requestFriendship.isError) requestFriendship.reset();
  }

  return (
    <TextField
      label="Friend's username"
      placeholder="Add by username"
      hideLabel
      pill
      icon={AtSign}
      hint={`Friends can add you as @${user.username}.`}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      maxLength={MAX_INPUT_LENGTH}
      value={text}
      error={requestFriendship.error && getErrorMessage(requestFriendship.error)}
      onChangeText={changeText}
      onSubmitEditing={sendRequest}
      right={
        <IconButton
          icon={UserPlus}
          label="Send request"
          variant="primary"
          disabled={!username}
          loading={requestFriendship.isPending}
          onPress={sendRequest}
        />
      }
    />
  );
}
