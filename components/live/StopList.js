import { useNavigation } from '@react-navigation/native';

import { colors } from '../../styles';
import { formatVisit, isClosedAhead } from '../../utils/liveSchedule';
import { getStopStatus } from '../../utils/liveView';
import StopBadge from '../crawls/StopBadge';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';

/** The whole route: arrival times, or in a race the clues unlocked so far. */
export default function StopList({ live: { crawl, stops, currentStop } }) {
  const navigation = useNavigation();
  const isRace = crawl.mode === 'race';

  return (
    <>
      <SectionLabel>{isRace ? 'Stops and clues' : 'The route'}</SectionLabel>
      <RowGroup>
        {stops.map((stop) => (
          <ListRow
            key={stop.id}
            left={
              <StopBadge
                number={stop.order}
                isHidden={stop.isHidden}
                status={getStopStatus(stop, currentStop)}
              />
            }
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
