import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatSearchText } from '../../utils/formatNames';
import ListPreview from '../ListPreview';
import ParticipantRow from './ParticipantRow';
import ParticipantSheet from './ParticipantSheet';

const PREVIEW_COUNT = 6;
const STATUS_ORDER = ['joined', 'withdrawn', 'invited', 'declined'];

const getSortIndex = ({ role, status }) =>
  role === 'organiser' ? -1 : STATUS_ORDER.indexOf(status);

/** The first few participants, and the rest in a sheet. The organiser can manage each of them. */
export default function ParticipantList({ crawl }) {
  const navigation = useNavigation();
  const [selection, setSelection] = useState(null);
  const participants = [...crawl.participants].sort((a, b) => getSortIndex(a) - getSortIndex(b));
  const canManage = crawl.myRole === 'organiser' && ['upcoming', 'live'].includes(crawl.state);

  function openProfile({ participant, closeListSheet }) {
    closeListSheet();
    setSelection(null);
    navigation.navigate('UserProfile', { userId: participant.user.id });
  }

  const selectParticipant = canManage ? setSelection : openProfile;

  return (
    <>
      <ListPreview
        title="Who is coming"
        items={participants}
        previewCount={PREVIEW_COUNT}
        getKey={({ user }) => user.id}
        getSearchText={({ user }) => formatSearchText(user)}
        renderRow={(participant, closeListSheet) => (
          <ParticipantRow
            crawl={crawl}
            participant={participant}
            onPress={() => selectParticipant({ participant, closeListSheet })}
          />
        )}
      />
      {selection && (
        <ParticipantSheet
          crawl={crawl}
          participant={selection.participant}
          onOpenProfile={() => openProfile(selection)}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
