import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useAuth } from '../../context/AuthContext';
import { useDeleteAccount } from '../../hooks/useMe';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import { colors } from '../../styles';
import { formatCount } from '../../utils/format';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

export default function AccountActions({ style }) {
  const { signOut } = useAuth();
  const { pendingItems } = useOfflineQueue();
  const deleteAccount = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState(null);

  function closeSheet() {
    setOpenSheet(null);
    deleteAccount.reset();
  }

  return (
    <>
      <RowGroup style={style}>
        <ListRow
          icon={LogOut}
          title="Sign out"
          chevron={false}
          onPress={() => (pendingItems.length > 0 ? setOpenSheet('signOut') : signOut())}
        />
        <ListRow
          icon={Trash2}
          iconColor={colors.danger}
          title="Delete account"
          titleColor={colors.danger}
          chevron={false}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      <ConfirmSheet
        visible={openSheet === 'signOut'}
        title={`Sign out with ${formatCount(pendingItems.length, 'unsent item')}?`}
        message="Unsent check-ins, scores and photos wait on this phone until you sign in again, and may be too late to count by then."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        destructive
        onConfirm={signOut}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'delete'}
        title="Delete your account?"
        message="Your profile, check-ins, favourites, photos and points are deleted for good. Crawls that you organise pass to the member who joined first. This can't be undone."
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        destructive
        loading={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={deleteAccount.mutate}
        onClose={closeSheet}
      />
    </>
  );
}
