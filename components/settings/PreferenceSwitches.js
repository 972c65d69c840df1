import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useAuth } from '../../context/AuthContext';
import { useUpdateMe } from '../../hooks/useMe';
import useToast from '../../hooks/useToast';
import NotificationPermissionBanner from '../notifications/NotificationPermissionBanner';
import RowGroup from '../RowGroup';
import SwitchRow from '../SwitchRow';

export default function PreferenceSwitches() {
  return (
    <>
      <RowGroup>
        <PreferenceSwitch
          field="shareLocation"
          icon={MapPin}
          title="Location sharing"
          subtitle="Only with friends on the same live crawl"
        />
        <PreferenceSwitch
          field="notificationsEnabled"
          icon={Bell}
          title="Notifications"
          subtitle="Start reminders, and news while Hopline is open"
        />
      </RowGroup>
      <NotificationPermissionBanner />
    </>
  );
}

/** Shows the new value of the user's `field` while it is saved, and reverts on a failure. */
function PreferenceSwitch({ field, ...rowProps }) {
  const { user } = useAuth();
  const updateMe = useUpdateMe();
  const { showError } = useToast();
  return (
    <SwitchRow
      {...rowProps}
      value={(updateMe.isPending ? updateMe.variables : user)[field]}
      onValueChange={(value) => updateMe.mutate({ [field]: value }, { onError: showError })}
    />
  );
}
