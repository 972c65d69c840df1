import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { formatAgainstPar, getScoreColor, MAX_SIPS, MIN_SIPS } from '../../utils/golf';
import Card from '../Card';
import IconButton from '../IconButton';
import CheckedInTag from '../live/CheckedInTag';
import Stepper from '../Stepper';
import Tag from '../Tag';
import Text from '../Text';

/** The sip stepper for `hole`, the result of useGolfHole, with arrows to the other holes. */
export default function HoleCard({ hole, stops, showsCheckIn = true, children }) {
  const { stop, sips, score, isSaved } = hole;
  const index = stops.indexOf(stop);
  const difference = sips - stop.par;
  const unit = sips === 1 ? 'sip' : 'sips';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Previous hole"
          variant="plain"
          disabled={index === 0}
          onPress={() => hole.selectStop(stops[index - 1])}
        />
        <View style={styles.titles}>
          <Text variant="overline" maxFontSizeMultiplier={1.4} muted align="center">
            Hole {index + 1} of {stops.length} · Par&nbsp;{stop.par}
          </Text>
          <Text role="heading" variant="title" align="center" numberOfLines={2}>
            {stop.bar.name}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next hole"
          variant="plain"
          disabled={index === stops.length - 1}
          onPress={() => hole.selectStop(stops[index + 1])}
        />
      </View>
      <View>
        <Stepper
          large
          label="sips"
          value={sips}
          min={MIN_SIPS}
          max={MAX_SIPS}
          onChange={hole.setSips}
        />
        <Text variant="bodyStrong" align="center" color={getScoreColor(difference)}>
          {isSaved && score.isSkipped ? 'skipped' : unit} · {formatAgainstPar(difference)}
        </Text>
      </View>
      {(isSaved || (showsCheckIn && stop.hasCheckedIn)) && (
        <View style={styles.tags}>
          {showsCheckIn && <CheckedInTag stop={stop} />}
          {isSaved && <ScoreTag score={score} />}
        </View>
      )}
      <Text variant="caption" muted align="center">
        Any drink counts, water too.
      </Text>
      {children}
    </Card>
  );
}

function ScoreTag({ score }) {
  if (score.isPending) return <Tag icon={Clock} label="Score pending" color={colors.warning} />;
  const label = score.isCorrected ? 'Set by the organiser' : 'Score saved';
  return <Tag icon={Check} label={label} color={colors.success} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  titles: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
