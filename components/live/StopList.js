import { useNavigation } from '@react-navigation/native';

import { colors } from '../../styles';
import { formatVisit, isClosedAhead } from '../../utils/liveSchedule';
import { getStopStatus } from '../../utils/liveView';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';
import StopNumber from './StopNumber';

/** The whole route: arrival times, or in a race the clues unlocked so far. */
export default function StopList({ live: { crawl, stops, nextStop } }) {
  const navigation = useNavigation();
  const isRace = crawl.mode === 'race';

  return (
    <>
      <SectionLabel>{isRace ? 'Stops and clues' : 'The route'}</SectionLabel>
      <RowGroup>
        {stops.map((stop) => (
          <ListRow
            key={stop.id}
            left={<StopNumber stop={stop} status={getStopStatus(stop, nextStop)} />}
            title={stop.bar?.name ?? `Stop ${stop.order}`}
            subtitle={isRace ? describeClue(stop) : formatVisit(stop)}
            subtitleColor={!isRace && isClosedAhead(stop) ? colors.warning : colors.textMuted}
            onPress={stop.bar && (() => navigation.navigate('BarDetail', { barId: stop.barId }))}
          />
        ))}
      </RowGroup>
    </>
  );
}

function describeClue(stop) {
  if (stop.order === 1) return 'Meeting point';
  return stop.clue || (stop.isHidden ? 'Locked' : undefined);
}
