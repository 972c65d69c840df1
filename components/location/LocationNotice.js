import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';

import { getLocationPermissionMessage } from '../../constants/locationPermissions';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import Banner from '../Banner';

/** Explains a missing location permission and offers the system prompt or Settings. */
export default function LocationNotice({ purpose = 'check in', style }) {
  const { permission, requestPermission, openSettings } = useLocationPermission();
  const message = getLocationPermissionMessage(permission, purpose);
  if (!message) return null;

  const bannerProps =
    permission === 'undetermined'
      ? { icon: LocateFixed, actionLabel: 'Continue', onAction: requestPermission }
      : { icon: LocateOff, tone: 'warning', actionLabel: 'Settings', onAction: openSettings };
  return <Banner message={message} style={style} {...bannerProps} />;
}
