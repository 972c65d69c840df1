import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';

import { useServerTime } from '../../hooks/useServerTime';
import { colors } from '../../styles';
import { joinDetails } from '../../utils/format';
import { formatDeparture, formatWalk } from '../../utils/liveSchedule';
import ListRow from '../ListRow';

/** Where the group goes next and when to leave. It opens the map. */
export default function NextStopRow({ live: { crawl, nextStop, leaveAt } }) {
  const navigation = useNavigation();
  const now = useServerTime(15_000);
  if (!nextStop) return null;

  const { bar, leg } = nextStop;
  const details = joinDetails(
    leaveAt && formatDeparture(leaveAt, now, bar.timeZone),
    leg && formatWalk(leg),
  );
  return (
    <ListRow
      card
      icon={Footprints}
      iconColor={colors.textAccent}
      title={`${nextStop.order === 1 ? 'Meet at' : 'Next:'} ${bar.name}`}
      subtitle={details || bar.address}
      subtitleColor={Date.parse(leaveAt) <= now ? colors.warning : colors.textMuted}
      onPress={() => navigation.navigate('LiveMap', { crawlId: crawl.id })}
    />
  );
}
