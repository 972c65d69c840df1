import { useServerTime } from '../../hooks/useServerTime';
import { formatOutOfRange } from '../../utils/checkIn';
import { formatDistance, formatDuration } from '../../utils/format';
import { getDistanceM } from '../../utils/geo';
import Banner from '../Banner';
import LocationNotice from '../location/LocationNotice';
import Text from '../Text';

/** Explains the state of a CheckInButton. `namesBar` is for a screen that shows several bars. */
export default function CheckInHint({ checkIn, namesBar = false }) {
  const { status, permission, position, bar, positionMessage } = checkIn;

  if (status === 'frozen') return null;
  if (status === 'blocked' || permission === 'undetermined') return <LocationNotice />;
  if (status === 'busy') return <Hint>Checking your position…</Hint>;
  if (status === 'pending') return <Hint>Your check-in will send when you have signal.</Hint>;
  if (status === 'outOfRange') {
    const message = namesBar
      ? `Check in at ${bar.name}, ${formatDistance(getDistanceM(position, bar))} away.`
      : formatOutOfRange(position, bar);
    return <Hint>{message}</Hint>;
  }
  if (positionMessage) {
    return (
      <Banner
        tone="danger"
        message={positionMessage}
        actionLabel="Retry"
        onAction={checkIn.submit}
      />
    );
  }
  if (status === 'cooldown') return <CooldownHint endsAt={checkIn.cooldownEndsAt} />;
  return namesBar && bar ? <Hint>At {bar.name}?</Hint> : null;
}

function CooldownHint({ endsAt }) {
  const remainingS = Math.max(1, (endsAt - useServerTime(10_000)) / 1000);
  return <Hint>You can check in here again in {formatDuration(remainingS)}.</Hint>;
}

function Hint({ children }) {
  return (
    <Text variant="small" muted align="center">
      {children}
    </Text>
  );
}
