import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReorderStops, useReplaceStopBar, useSwapSuggestion } from '../../hooks/useLivePlan';
import useToast from '../../hooks/useToast';
import { applyOpacity, colors, spacing } from '../../styles';
import { formatDuration } from '../../utils/format';
import { formatArrival, isClosedAhead } from '../../utils/liveSchedule';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';
import SwapPicker from './SwapPicker';

const MIN_NOTABLE_DELAY_MINUTES = 10;

/** Says how late the group is, and warns about the first bar that will be closed because of it. */
export default function DelayNotice({ live }) {
  const closedStop = live.stops.find(isClosedAhead);
  const isLate = live.delayMinutes >= MIN_NOTABLE_DELAY_MINUTES && Boolean(live.nextStop);
  const delay = `Running ${formatDuration(live.delayMinutes * 60)} late`;

  if (!closedStop) {
    return isLate && <Banner icon={Clock} message={`${delay}. Arrival times are updated.`} />;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.overline}>
        <Clock size={16} color={colors.warning} />
        <Text variant="overline" color={colors.warning} style={styles.overlineText}>
          {isLate ? delay : 'Heads up'}
        </Text>
      </View>
      <Text role="alert" variant="bodyStrong">
        {closedStop.bar.name} won&apos;t be open for your {formatArrival(closedStop)} visit.
      </Text>
      {live.canChooseBars ? (
        <ClosedStopActions live={live} stop={closedStop} />
      ) : (
        <Text variant="small" muted>
          The organiser can change the plan.
        </Text>
      )}
    </Card>
  );
}

function ClosedStopActions({ live: { crawl, stops, suggestedStopIds }, stop }) {
  const suggestedBar = useSwapSuggestion(stop, stops);
  const replaceStopBar = useReplaceStopBar(crawl.id);
  const reorderStops = useReorderStops(crawl.id);
  const { showError } = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const swapBar = (bar) =>
    replaceStopBar.mutate({ stopId: stop.id, barId: bar.id }, { onError: showError });

  return (
    <View style={styles.actions}>
      {suggestedStopIds && (
        <Button
          compact
          variant="secondary"
          icon={ArrowUpDown}
          label="Reorder the stops"
          loading={reorderStops.isPending}
          onPress={() => reorderStops.mutate(suggestedStopIds, { onError: showError })}
        />
      )}
      {suggestedBar && (
        <Button
          compact
          variant="secondary"
          icon={ArrowLeftRight}
          label={`Swap for ${suggestedBar.name}`}
          loading={replaceStopBar.isPending}
          onPress={() => swapBar(suggestedBar)}
        />
      )}
      {suggestedBar?.openStatus === 'unknown' && (
        <Text variant="caption" muted align="center">
          It is close by, but we don&apos;t know its opening hours.
        </Text>
      )}
      <Button compact variant="text" label="Pick another bar" onPress={() => setIsPicking(true)} />
      {isPicking && (
        <SwapPicker
          stop={stop}
          stops={stops}
          onSelect={swapBar}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    borderColor: applyOpacity(colors.warning, 0.35),
    backgroundColor: applyOpacity(colors.warning, 0.06),
  },
  overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  overlineText: { flex: 1 },
  actions: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: -spacing.sm },
});
