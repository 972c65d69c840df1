import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../../hooks/useNotifications';
import Banner from '../Banner';

/** Explains the system prompt before it appears, and links to Settings after a refusal. */
export default function NotificationPermissionBanner() {
  const { user } = useAuth();
  const { openSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (!user.notificationsEnabled) return null;

  if (permission === 'undetermined') {
    return (
      <Banner
        icon={BellRing}
        message="Allow notifications to get a reminder before each crawl."
        actionLabel="Allow"
        onAction={() => requestPermission()}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message="Your phone is blocking Hopline's notifications."
        actionLabel="Settings"
        onAction={() => openSettings()}
      />
    );
  }
  return null;
}
