import { colors } from '../../styles';
import { formatVisit, isClosedAhead } from '../../utils/liveSchedule';
import { getStopStatus } from '../../utils/liveView';
import StopBadge from '../crawls/StopBadge';
import ListRow from '../ListRow';

/** A stop of a live crawl with its status and arrival time. The other props are ListRow's. */
export default function StopRow({ stop, currentStop, ...rowProps }) {
  return (
    <ListRow
      left={
        <StopBadge
          number={stop.order}
          isHidden={stop.isHidden}
          status={getStopStatus(stop, currentStop)}
        />
      }
      title={stop.bar?.name ?? `Stop ${stop.order}`}
      subtitle={stop.arrivalAt && formatVisit(stop)}
      subtitleColor={isClosedAhead(stop) ? colors.warning : colors.textMuted}
      {...rowProps}
    />
  );
}
