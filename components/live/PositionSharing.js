import { useIsFocused } from '@react-navigation/native';

import { useAuth } from '../../context/AuthContext';
import { usePositionSharing } from '../../hooks/usePositionSharing';

/** Shares the position of a user who opted in. It is a component so that GPS re-renders only it. */
export default function PositionSharing({ crawlId }) {
  const { shareLocation } = useAuth().user;
  const isFocused = useIsFocused();
  return shareLocation && isFocused ? <PositionSender crawlId={crawlId} /> : null;
}

function PositionSender({ crawlId }) {
  usePositionSharing(crawlId);
  return null;
}
