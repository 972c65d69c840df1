import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState } from 'react';

import { colors } from '../../styles';
import { formatCount, formatDateTime, formatRelativeTime } from '../../utils/format';
import Avatar from '../Avatar';
import AvatarStack from '../AvatarStack';
import ListRow from '../ListRow';
import ListSheet from '../ListSheet';

const COUNT_WORDS = { 1: 'once', 2: 'twice' };

/** The friends who have been to a bar and the user's own check-ins, each with its list in a sheet. */
export default function VisitCards({ detail }) {
  const { friendVisits, myCheckInCount, myCheckInTimes } = detail;
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function openProfile(user) {
    closeSheet();
    navigation.navigate('UserProfile', { userId: user.id });
  }

  return (
    <>
      {friendVisits.length > 0 && (
        <ListRow
          card
          left={<AvatarStack users={friendVisits.map((visit) => visit.user)} max={3} />}
          title={`${formatCount(friendVisits.length, 'friend has', 'friends have')} been`}
          subtitle={`${friendVisits[0].user.displayName} was here ${formatRelativeTime(friendVisits[0].lastCheckInAt)}`}
          onPress={() => setOpenSheet('friends')}
        />
      )}
      {myCheckInCount > 0 && (
        <ListRow
          card
          icon={MapPinCheck}
          iconColor={colors.success}
          title={`You have checked in ${COUNT_WORDS[myCheckInCount] ?? `${myCheckInCount} times`}`}
          subtitle={`Last visit: ${formatDateTime(myCheckInTimes[0])}`}
          onPress={myCheckInCount > 1 ? () => setOpenSheet('own') : undefined}
        />
      )}
      {openSheet === 'friends' && (
        <ListSheet
          title="Friends who have been"
          items={friendVisits}
          getKey={({ user }) => user.id}
          renderRow={({ user, lastCheckInAt }) => (
            <ListRow
              left={<Avatar user={user} />}
              title={user.displayName}
              subtitle={formatDateTime(lastCheckInAt)}
              onPress={() => openProfile(user)}
            />
          )}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'own' && (
        <ListSheet
          title="Your latest check-ins"
          items={myCheckInTimes}
          getKey={(time) => time}
          renderRow={(time) => <ListRow icon={MapPinCheck} title={formatDateTime(time)} />}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
