import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles';
import { getScoreColor } from '../../utils/golf';
import Text from '../Text';

/** Golf's notation: a circle under par and a square over par. A dot marks a correction. */
export default function ScoreCell({ score, par }) {
  if (!score) {
    return (
      <View style={styles.cell}>
        <Text variant="small" muted allowFontScaling={false}>
          ·
        </Text>
      </View>
    );
  }

  const difference = score.sips - par;
  const color = score.isSkipped ? colors.textMuted : getScoreColor(difference);
  return (
    <View
      style={[
        styles.cell,
        difference !== 0 && { borderColor: color },
        difference < 0 && styles.circle,
        score.isSkipped && styles.skipped,
      ]}
    >
      <Text
        variant="smallStrong"
        color={score.isPending ? colors.warning : color}
        maxFontSizeMultiplier={1.15}
      >
        {score.sips}
      </Text>
      {score.isCorrected && <View style={styles.correction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '90%',
    maxWidth: 28,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radius.tag,
  },
  circle: { borderRadius: radius.pill },
  skipped: { borderStyle: 'dashed' },
  correction: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.textAccent,
  },
});
