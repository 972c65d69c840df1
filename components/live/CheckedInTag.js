import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import { colors } from '../../styles';
import Tag from '../Tag';

/** The user's own check-in at `stop`: pending, done, or nothing. */
export default function CheckedInTag({ stop }) {
  if (stop.isPending) return <Tag icon={Clock} label="Check-in pending" color={colors.warning} />;
  return stop.hasCheckedIn ? <Tag icon={Check} label="Checked in" color={colors.success} /> : null;
}
