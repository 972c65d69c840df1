import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import Text from '../Text';
import { columnStyles } from './scoreColumns';

/** The number and the par of each of `stops`, above the ScoreRows. */
export default function ScoreHeader({ stops, totalPar, currentStopId, isStacked }) {
  return (
    <View
      aria-hidden
      style={[columnStyles.line, isStacked && columnStyles.stackedLine, styles.header]}
    >
      <HeaderCell
        top="Hole"
        bottom="Par"
        style={isStacked ? columnStyles.stackedLabel : columnStyles.name}
      />
      {stops.map((stop) => (
        <HeaderCell
          key={stop.id}
          top={stop.order}
          bottom={stop.par}
          isCurrent={stop.id === currentStopId}
          style={columnStyles.hole}
        />
      ))}
      {!isStacked && <HeaderCell top="Total" bottom={totalPar} style={columnStyles.total} />}
    </View>
  );
}

function HeaderCell({ top, bottom, isCurrent = false, style }) {
  return (
    <View style={[styles.cell, style]}>
      <Text
        variant="captionStrong"
        color={isCurrent ? colors.textAccent : colors.text}
        maxFontSizeMultiplier={1.15}
      >
        {top}
      </Text>
      <Text variant="caption" muted maxFontSizeMultiplier={1.15}>
        {bottom}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  cell: { gap: spacing.xs },
});
