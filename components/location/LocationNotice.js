import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';

import { LOCATION_PERMISSION_MESSAGES } from '../../constants/locationPermissions';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import Banner from '../Banner';

/** Explains a missing location permission and offers the system prompt or Settings. */
export default function LocationNotice({ style }) {
  const { permission, requestPermission, openSettings } = useLocationPermission();
  const message = LOCATION_PERMISSION_MESSAGES[permission];
  if (!message) return null;

  const bannerProps =
    permission === 'undetermined'
      ? { icon: LocateFixed, actionLabel: 'Continue', onAction: requestPermission }
      : { icon: LocateOff, tone: 'warning', actionLabel: 'Settings', onAction: openSettings };
  return <Banner message={message} style={style} {...bannerProps} />;
}
