import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, sizes, spacing } from '../../styles';
import { formatSignedNumber } from '../../utils/format';
import { findHoleScore, formatAgainstPar, getScoreColor } from '../../utils/golf';
import Avatar from '../Avatar';
import Text from '../Text';
import Touchable from '../Touchable';
import ScoreCell from './ScoreCell';
import { columnStyles } from './scoreColumns';

/** A player's scores on `pageStops` and their total. A screen reader hears all of `stops`. */
export default function ScoreRow({ row, stops, pageStops, user, isOwn, isStacked, onPress }) {
  const Container = onPress ? Touchable : View;
  const displayName = isOwn ? 'You' : user.displayName;

  const avatar = <Avatar user={user} size={isStacked ? 28 : 24} />;
  const name = (
    <Text variant={isStacked ? 'smallStrong' : 'small'} numberOfLines={1} style={styles.fill}>
      {displayName}
    </Text>
  );
  const total = (
    <Text variant="smallStrong" color={getScoreColor(row.golfScore)}>
      {row.scores.length > 0 ? formatSignedNumber(row.golfScore) : '–'}
    </Text>
  );
  const holes = pageStops.map((stop) => (
    <View key={stop.id} style={columnStyles.hole}>
      <ScoreCell score={findHoleScore(row, stop)} par={stop.par} />
    </View>
  ));

  return (
    <Container
      accessible
      aria-label={`${displayName}: ${describeScores(row, stops)}`}
      style={[columnStyles.line, styles.row, isOwn && styles.ownRow]}
      onPress={onPress}
    >
      {isStacked ? (
        <>
          <View style={columnStyles.stackedLabel}>{avatar}</View>
          <View style={[styles.fill, styles.stack, columnStyles.stackedLine]}>
            <View style={[styles.label, styles.stackedName]}>
              {name}
              {total}
            </View>
            <View style={columnStyles.line}>{holes}</View>
          </View>
        </>
      ) : (
        <>
          <View style={[styles.label, columnStyles.name]}>
            {avatar}
            {name}
          </View>
          {holes}
          <View style={columnStyles.total}>{total}</View>
        </>
      )}
    </Container>
  );
}

function describeScores(row, stops) {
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
  row: { minHeight: sizes.touchTarget },
  ownRow: { backgroundColor: applyOpacity(colors.glow, 0.1) },
  fill: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.xs, paddingVertical: spacing.sm },
  stackedName: { paddingLeft: spacing.xs, paddingRight: spacing.sm },
});
