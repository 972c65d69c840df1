import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useRemoveFriendship } from '../../hooks/useFriends';
import { useBlockUser } from '../../hooks/useModeration';
import useToast from '../../hooks/useToast';
import { colors } from '../../styles';
import ConfirmSheet from '../ConfirmSheet';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import ReportSheet from '../ReportSheet';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

/** The header button of another user's profile, with remove, report and block. */
export default function UserMenu({ user, friendship }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const removeFriendship = useRemoveFriendship();
  const blockUser = useBlockUser();
  const { showToast } = useToast();
  const name = user.displayName;

  function closeSheet() {
    setOpenSheet(null);
    removeFriendship.reset();
    blockUser.reset();
  }

  function leaveProfile(message) {
    closeSheet();
    showToast(message);
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setOpenSheet('menu')} />
      <Sheet visible={openSheet === 'menu'} title={name} onClose={closeSheet}>
        <RowGroup>
          {friendship?.status === 'accepted' && (
            <ListRow
              icon={UserMinus}
              title="Remove friend"
              onPress={() => setOpenSheet('remove')}
            />
          )}
          <ListRow icon={Flag} title="Report" onPress={() => setOpenSheet('report')} />
          <ListRow
            icon={Ban}
            iconColor={colors.danger}
            title="Block"
            titleColor={colors.danger}
            onPress={() => setOpenSheet('block')}
          />
        </RowGroup>
      </Sheet>
      <ConfirmSheet
        visible={openSheet === 'remove'}
        title={`Remove ${name}?`}
        message="You will stop seeing each other's activity. They won't be told."
        confirmLabel="Remove friend"
        destructive
        loading={removeFriendship.isPending}
        error={removeFriendship.error}
        onConfirm={() =>
          removeFriendship.mutate(friendship.id, {
            onSuccess: () => leaveProfile(`${name} was removed from your friends.`),
          })
        }
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'block'}
        title={`Block ${name}?`}
        message="You won't see each other's activity, photos or position, and they can't join your crawls. You can unblock them in Settings."
        confirmLabel="Block"
        destructive
        loading={blockUser.isPending}
        error={blockUser.error}
        onConfirm={() =>
          blockUser.mutate(user.id, { onSuccess: () => leaveProfile(`${name} is blocked.`) })
        }
        onClose={closeSheet}
      />
      <ReportSheet
        visible={openSheet === 'report'}
        target={{ type: 'user', id: user.id, name }}
        onClose={closeSheet}
      />
    </>
  );
}
