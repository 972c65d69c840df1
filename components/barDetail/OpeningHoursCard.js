import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { colors, sizes, spacing } from '../../styles';
import { formatWeekday } from '../../utils/format';
import { formatSpans } from '../../utils/openStatus';
import Card from '../Card';
import ListRow from '../ListRow';
import Text from '../Text';

/** Today's hours, which expand to the `week`. Hours that did not parse show as `rawHours`. */
export default function OpeningHoursCard({ week, rawHours }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { isLargeText } = useLargeTextLayout();
  if (week.length === 0) {
    return (
      <ListRow
        card
        icon={Clock}
        title="Hours not known"
        subtitle={rawHours ? `The map says: ${rawHours}` : 'Check with the bar before you go'}
      />
    );
  }

  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const [today] = week;
  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        icon={Clock}
        title={today.spans.length > 0 ? `Today ${formatSpans(today.spans)}` : 'Closed today'}
        subtitle={isExpanded ? 'Holidays may differ' : 'See the whole week'}
        right={<Chevron size={sizes.icon} color={colors.textMuted} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.week}>
          {week.map((day) => {
            const textProps =
              day === today ? { variant: 'smallStrong' } : { variant: 'small', muted: true };
            return (
              <View key={day.date} accessible style={!isLargeText && styles.day}>
                <Text {...textProps}>{formatWeekday(day.date, 'UTC', 'long')}</Text>
                <Text {...textProps} style={[styles.hours, !isLargeText && styles.hoursColumn]}>
                  {day.spans.length > 0 ? formatSpans(day.spans) : 'Closed'}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
  week: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  day: { flexDirection: 'row', gap: spacing.md },
  hours: { fontVariant: ['tabular-nums'] },
  hoursColumn: { flex: 1, textAlign: 'right' },
});
