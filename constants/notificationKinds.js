import CalendarX from 'lucide-react-native/icons/calendar-x';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { colors } from '../styles';

const NOTIFICATION_KINDS = {
  friend_request: { title: 'Friend request', icon: UserPlus, color: colors.textAccent },
  friend_accepted: { title: 'New friend', icon: UserCheck, color: colors.success },
  invitation: { title: "You're invited", icon: MailOpen, color: colors.textAccent },
  crawl_started: { title: 'Your crawl has started', icon: Play, color: colors.success },
  crawl_cancelled: { title: 'Crawl cancelled', icon: CalendarX, color: colors.danger },
  plan_changed: { title: 'Change of plan', icon: Route, color: colors.pub },
  freeze: { title: 'Frozen!', icon: Snowflake, color: colors.frozen },
  result: { title: 'The results are in', icon: Trophy, color: colors.points },
  announcement: { title: 'Crawl update', icon: Megaphone, color: colors.textAccent },
};

/** Returns the appearance of `kind`. A kind that a newer server adds is an announcement. */
export function getNotificationKind(kind) {
  return NOTIFICATION_KINDS[kind] ?? NOTIFICATION_KINDS.announcement;
}
