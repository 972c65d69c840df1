import { useNavigation } from '@react-navigation/native';

import { colors } from '../../styles';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';
import StopRow from './StopRow';

/** The whole route: arrival times, or in a race the clues unlocked so far. */
export default function StopList({ live: { crawl, stops, currentStop } }) {
  const navigation = useNavigation();
  const isRace = crawl.mode === 'race';

  return (
    <>
      <SectionLabel>{isRace ? 'Stops and clues' : 'The route'}</SectionLabel>
      <RowGroup>
        {stops.map((stop) => (
          <StopRow
            key={stop.id}
            stop={stop}
            currentStop={currentStop}
            {...(isRace && { subtitle: describeClue(stop), subtitleColor: colors.textMuted })}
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
