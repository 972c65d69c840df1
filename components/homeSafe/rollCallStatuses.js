import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';

import { colors } from '../../styles';

/** Keyed by the API's roll call `status`. `nextStatus` is what the user's one-tap action sets. */
export const ROLL_CALL_STATUSES = {
  out: {
    label: 'Still out',
    actionLabel: 'Still out',
    icon: Moon,
    color: colors.textMuted,
    nextStatus: 'heading_home',
  },
  heading_home: {
    label: 'On the way',
    actionLabel: 'Heading home',
    icon: Footprints,
    color: colors.warning,
    nextStatus: 'home',
  },
  home: { label: 'Home', actionLabel: "I'm home", icon: House, color: colors.success },
};
