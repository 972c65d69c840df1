import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { formatLeg } from '../../utils/stopText';
import Text from '../Text';
import { STOP_BADGE_SIZE } from './StopBadge';

const DOT_SIZE = 2;

/** The dotted link under a stop, with the walk of `leg` or else `label`. */
export default function LegRow({ leg, label = leg && formatLeg(leg), icon: Icon = Footprints }) {
  return (
    <View style={styles.row}>
      <View style={styles.dots}>
        {[0, 1, 2, 3].map((index) => (
          <View key={index} style={styles.dot} />
        ))}
      </View>
      {label ? (
        <>
          <Icon size={14} color={colors.textMuted} />
          <Text variant="caption" muted style={styles.label}>
            {label}
          </Text>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dots: { width: STOP_BADGE_SIZE, marginLeft: spacing.md + 1, alignItems: 'center', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: 1, backgroundColor: colors.routeLine },
  label: { flex: 1 },
});
