import { useNavigation } from '@react-navigation/native';

import Banner from '../Banner';
import Sheet from '../Sheet';
import FriendInvitations from './FriendInvitations';
import JoinCodePanel from './JoinCodePanel';

/** The join code, link and QR code of a published `crawl`, and for its organiser, their friends. */
export default function InviteSheet({ crawl, visible, onClose }) {
  const navigation = useNavigation();

  function openFriends() {
    onClose();
    navigation.navigate('Friends');
  }

  return (
    <Sheet visible={visible} title="Invite friends" onClose={onClose}>
      {crawl.state === 'draft' ? (
        <Banner message="Invitations go out when you publish. You get a link and a QR code then too." />
      ) : (
        <JoinCodePanel crawl={crawl} />
      )}
      {crawl.myRole === 'organiser' && (
        <FriendInvitations crawl={crawl} onAddFriends={openFriends} />
      )}
    </Sheet>
  );
}
