import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { formatReveal } from '../../utils/liveAnnouncements';
import Text from '../Text';

/** Tells every team about help that another team has had. */
export default function RaceNotices({ live: { race, teams } }) {
  const notices = race.reveals.map((reveal) => formatReveal(reveal, teams));
  if (race.isOrganiserRacing) notices.unshift('The organiser knows the route and is on a team.');

  return notices.map((notice, index) => (
    <View key={index} style={styles.notice}>
      <Eye size={16} color={colors.textMuted} />
      <Text variant="caption" muted style={styles.text}>
        {notice}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
