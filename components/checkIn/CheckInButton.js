import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';

import Button from '../Button';
import FrozenButton from './FrozenButton';

const PROPS_BY_STATUS = {
  ready: {},
  busy: { loading: true },
  pending: { label: 'Pending', icon: Clock, disabled: true },
  blocked: { disabled: true },
  outOfRange: { disabled: true },
  // Still pressable: the server links a recent check-in to the stop of a live crawl.
  cooldown: { label: 'Checked in', icon: Check, variant: 'secondary' },
};

/** `checkIn` is the result of useCheckIn. CheckInHint says why the button is disabled. */
export default function CheckInButton({ checkIn, ...buttonProps }) {
  if (checkIn.status === 'frozen') {
    return <FrozenButton frozenUntil={checkIn.frozenUntil} style={buttonProps.style} />;
  }
  return (
    <Button
      label={checkIn.bar ? 'Check in' : "We're here"}
      icon={MapPin}
      onPress={checkIn.submit}
      {...buttonProps}
      {...PROPS_BY_STATUS[checkIn.status]}
    />
  );
}
