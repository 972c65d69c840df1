import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import ParticipantRow from './ParticipantRow';
import ParticipantSheet from './ParticipantSheet';

const PREVIEW_COUNT = 6;
const STATUS_ORDER = ['joined', 'withdrawn', 'invited', 'declined'];

const getRank = ({ role, status }) => (role === 'organiser' ? -1 : STATUS_ORDER.indexOf(status));

/** The first few participants, and the rest in a sheet. The organiser can manage each of them. */
export default function ParticipantList({ crawl }) {
  const navigation = useNavigation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const [managedParticipant, setManagedParticipant] = useState(null);
  const participants = [...crawl.participants].sort((a, b) => getRank(a) - getRank(b));
  const canManage = crawl.myRole === 'organiser' && ['upcoming', 'live'].includes(crawl.state);

  function openProfile({ user }) {
    setIsShowingAll(false);
    setManagedParticipant(null);
    navigation.navigate('UserProfile', { userId: user.id });
  }

  const rowProps = { crawl, onPress: canManage ? setManagedParticipant : openProfile };

  return (
    <>
      <RowGroup>
        {participants.slice(0, PREVIEW_COUNT).map((participant) => (
          <ParticipantRow key={participant.user.id} participant={participant} {...rowProps} />
        ))}
        {participants.length > PREVIEW_COUNT && (
          <ListRow title={`See all ${participants.length}`} onPress={() => setIsShowingAll(true)} />
        )}
      </RowGroup>
      <Sheet
        visible={isShowingAll}
        scroll={false}
        title="Who is coming"
        onClose={() => setIsShowingAll(false)}
      >
        <BottomSheetFlatList
          data={participants}
          keyExtractor={({ user }) => user.id}
          showsVerticalScrollIndicator={false}
          renderItem={({ item }) => <ParticipantRow participant={item} divider {...rowProps} />}
        />
      </Sheet>
      {managedParticipant && (
        <ParticipantSheet
          crawl={crawl}
          participant={managedParticipant}
          onOpenProfile={openProfile}
          onClose={() => setManagedParticipant(null)}
        />
      )}
    </>
  );
}
