import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, sizes, spacing } from '../../styles';
import { formatSignedNumber } from '../../utils/format';
import { findHoleScore, formatAgainstPar, getScoreColor } from '../../utils/golf';
import Avatar from '../Avatar';
import Text from '../Text';
import Touchable from '../Touchable';
import ScoreCell from './ScoreCell';

const MIN_CELL_WIDTH = 36;

/** Names and totals stay in place while the holes scroll sideways to `currentStopId`. */
export default function ScoreTable({
  rows,
  stops,
  totalPar,
  usersById,
  userId,
  currentStopId,
  onPressPlayer,
}) {
  const scrollRef = useRef(null);
  const currentIndex = stops.findIndex((stop) => stop.id === currentStopId);
  const getRowStyle = (row) => [styles.row, row.userId === userId && styles.ownRow];

  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, currentIndex - 2) * MIN_CELL_WIDTH,
      animated: false,
    });
  }, [currentIndex]);

  return (
    <View style={styles.table}>
      <View style={styles.names}>
        <HeaderCell top="Hole" bottom="Par" style={styles.nameHeader} />
        {rows.map((row) => (
          <PlayerCell
            key={row.userId}
            row={row}
            stops={stops}
            user={usersById[row.userId]}
            isOwn={row.userId === userId}
            style={[getRowStyle(row), styles.player]}
            onPress={onPressPlayer && (() => onPressPlayer(row.userId))}
          />
        ))}
      </View>
      <ScrollView ref={scrollRef} horizontal aria-hidden contentContainerStyle={styles.holes}>
        {stops.map((stop) => (
          <View key={stop.id} style={styles.hole}>
            <HeaderCell top={stop.order} bottom={stop.par} isCurrent={stop.id === currentStopId} />
            {rows.map((row) => (
              <View key={row.userId} style={getRowStyle(row)}>
                <ScoreCell score={findHoleScore(row, stop)} par={stop.par} />
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
      <View aria-hidden style={styles.totals}>
        <HeaderCell top="Total" bottom={totalPar} />
        {rows.map((row) => (
          <View key={row.userId} style={getRowStyle(row)}>
            <Text
              variant="smallStrong"
              color={getScoreColor(row.golfScore)}
              maxFontSizeMultiplier={1.2}
            >
              {row.scores.length > 0 ? formatSignedNumber(row.golfScore) : '–'}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function HeaderCell({ top, bottom, isCurrent = false, style }) {
  return (
    <View aria-hidden style={[styles.header, style]}>
      <Text
        variant="captionStrong"
        color={isCurrent ? colors.textAccent : colors.text}
        maxFontSizeMultiplier={1.2}
      >
        {top}
      </Text>
      <Text variant="caption" muted maxFontSizeMultiplier={1.2}>
        {bottom}
      </Text>
    </View>
  );
}

// A screen reader hears the whole row here, because the table is laid out by column.
function PlayerCell({ row, stops, user, isOwn, ...viewProps }) {
  const Container = viewProps.onPress ? Touchable : View;
  const name = isOwn ? 'You' : user.displayName;
  return (
    <Container accessible aria-label={`${name}: ${describeRow(row, stops)}`} {...viewProps}>
      <Avatar user={user} size={24} />
      <Text
        variant="small"
        numberOfLines={1}

        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {name}
      </Text>
    </Container>
  );
}

function describeRow(row, stops) {
  if (row.scores.length === 0) return 'no scores';
  const holes = stops.flatMap((stop) => {
    const score = findHoleScore(row, stop);
    if (!score) return [];
    const correction = score.isCorrected ? ' by the organiser' : '';
    return `hole ${stop.order} ${score.isSkipped ? 'skipped' : score.sips}${correction}`;
  });
  return [formatAgainstPar(row.golfScore), ...holes].join(', ');
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  names: { width: 108 },
  holes: { flexGrow: 1 },
  hole: { flexGrow: 1, width: MIN_CELL_WIDTH },
  totals: { width: 52, borderLeftWidth: 1, borderLeftColor: colors.border },
  header: {
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  nameHeader: { alignItems: 'flex-start', paddingLeft: spacing.md },
  row: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  ownRow: { backgroundColor: applyOpacity(colors.glow, 0.1) },
  player: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.md },
  name: { flex: 1 },
});
