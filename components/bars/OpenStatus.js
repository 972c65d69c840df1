import { OPEN_STATE_COLORS } from '../../constants/openStates';
import { useServerTime } from '../../hooks/useServerTime';
import { formatOpenStatus, getOpenState } from '../../utils/openStatus';
import Tag from '../Tag';

/** A tag such as "Open until 02:00" that keeps up with the clock. */
export default function OpenStatus({ bar }) {
  const now = useServerTime(30_000);
  return (
    <Tag label={formatOpenStatus(bar, now)} color={OPEN_STATE_COLORS[getOpenState(bar, now)]} />
  );
}
