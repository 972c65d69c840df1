import { useIsInFuture } from '../../hooks/useServerTime';
import { formatFreeze } from '../../utils/liveAnnouncements';
import Banner from '../Banner';

export default function FreezeBanner({ live }) {
  const isFrozen = useIsInFuture(live.myTeam.frozenUntil);
  if (!isFrozen) return null;
  return <Banner tone="frozen" message={`${formatFreeze(live)}. You can still solve clues.`} />;
}
