import BlockedUsersScreen from '../../screens/BlockedUsersScreen';
import CreditsScreen from '../../screens/CreditsScreen';
import EditProfileScreen from '../../screens/EditProfileScreen';
import FriendsScreen from '../../screens/FriendsScreen';
import NotificationsScreen from '../../screens/NotificationsScreen';
import SettingsScreen from '../../screens/SettingsScreen';
import UserProfileScreen from '../../screens/UserProfileScreen';
import VisitedBarsScreen from '../../screens/VisitedBarsScreen';

export const accountRoutes = {
  Friends: { component: FriendsScreen },
  UserProfile: { component: UserProfileScreen },
  VisitedBars: { component: VisitedBarsScreen },
  Notifications: { component: NotificationsScreen },
  Settings: { component: SettingsScreen },
  EditProfile: { component: EditProfileScreen },
  BlockedUsers: { component: BlockedUsersScreen },
  Credits: { component: CreditsScreen },
};
