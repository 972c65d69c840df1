import Compass from 'lucide-react-native/icons/compass';
import Route from 'lucide-react-native/icons/route';
import User from 'lucide-react-native/icons/user';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, getTint, radius, spacing } from '../styles';
import { playSelectionHaptic } from '../utils/haptics';
import CountBadge from './CountBadge';
import Text from './Text';
import Touchable from './Touchable';

const TAB_ICONS = { Discover: Compass, Crawls: Route, Activity: Zap, Profile: User };

/** The `tabBar` of the Home navigator. A numeric `tabBarBadge` option is drawn on the icon. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  function selectTab(route, isFocused) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isFocused || event.defaultPrevented) return;
    playSelectionHaptic();
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isFocused = state.index === index;
        const Icon = TAB_ICONS[route.name];
        const color = isFocused ? colors.textAccent : colors.textMuted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isFocused}
            style={styles.tab}
            onPress={() => selectTab(route, isFocused)}
          >
            <View style={[styles.pill, isFocused && styles.focusedPill]}>
              <Icon size={22} color={color} />
              <CountBadge count={descriptors[route.key].options.tabBarBadge} style={styles.badge} />
            </View>
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: applyOpacity(colors.glow, 0.45),
    backgroundColor: colors.background,
    boxShadow: `0 -2px 14px ${applyOpacity(colors.glow, 0.2)}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10 },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radius.pill,
  },
  focusedPill: {
    borderColor: applyOpacity(colors.glow, 0.4),
    backgroundColor: getTint(colors.glow),
  },
  badge: { position: 'absolute', top: -5, left: 32 },
});
