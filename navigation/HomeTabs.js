import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import SyncBanner from '../components/offline/SyncBanner';
import TabBar from '../components/TabBar';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { useUnreadCount } from '../hooks/useNotifications';
import ActivityScreen from '../screens/ActivityScreen';
import CrawlsScreen from '../screens/CrawlsScreen';
import DiscoverScreen from '../screens/DiscoverScreen';
import ProfileScreen from '../screens/ProfileScreen';
import { colors, maxFontScales, spacing } from '../styles';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return (
    <View style={styles.footer}>
      <MaxFontScaleContext value={maxFontScales.pinned}>
        <SyncBanner style={styles.banner} />
      </MaxFontScaleContext>
      <TabBar {...props} />
    </View>
  );
}

export default function HomeTabs() {
  const unreadCount = useUnreadCount();
  useNotificationDelivery();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Crawls" component={CrawlsScreen} />
      <Tabs.Screen
        name="Activity"
        component={ActivityScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
