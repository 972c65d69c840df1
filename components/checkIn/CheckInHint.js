import { useServerTime } from '../../hooks/useServerTime';
import { formatOutOfRange } from '../../utils/checkIn';
import { formatDuration } from '../../utils/format';
import Banner from '../Banner';
import LocationNotice from '../location/LocationNotice';
import Text from '../Text';

/** Explains the state of a CheckInButton. `readyMessage` shows while nothing is in its way. */
export default function CheckInHint({ checkIn, readyMessage }) {
  const { status, permission, position, bar, refusalMessage } = checkIn;

  if (status === 'frozen') return null;
  if (status === 'blocked' || permission === 'undetermined') return <LocationNotice />;
  if (status === 'busy') return <Hint>Checking your position…</Hint>;
  if (status === 'pending') return <Hint>Your check-in will send when you have signal.</Hint>;
  if (status === 'outOfRange') return <Hint>{formatOutOfRange(position, bar)}</Hint>;
  if (refusalMessage) {
    return (
      <Banner
        tone="danger"
        message={refusalMessage}
        actionLabel="Retry"
        onAction={checkIn.submit}
      />
    );
  }
  if (status === 'cooldown') return <CooldownHint endsAt={checkIn.cooldownEndsAt} />;
  return readyMessage ? <Hint>{readyMessage}</Hint> : null;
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
