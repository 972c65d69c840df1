import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CRAWL_MODES } from '../../constants/crawlModes';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../styles';
import { formatCount, formatDateTime } from '../../utils/format';
import { changeMode, hasHiddenStops } from '../../utils/plan';
import Chip from '../Chip';
import SegmentedControl from '../SegmentedControl';
import WrapRow from '../WrapRow';

const MODE_OPTIONS = Object.entries(CRAWL_MODES).map(([value, { label }]) => ({ value, label }));

/** The mode, the start time and the tools of the mode. `onRegenerate` is for a generated draft. */
export default function PlanOptions({
  plan,
  editPlan,
  onEditTeams,
  isDraftingClues,
  onDraftClues,
  isRegenerating,
  onRegenerate,
}) {
  const { DateTimePicker } = useServices();
  const [isPickingStart, setIsPickingStart] = useState(false);
  const isRouteVisible = !hasHiddenStops(plan);
  const isRace = plan.mode === 'race';

  function changeStart(date) {
    setIsPickingStart(false);
    editPlan((current) => ({ ...current, startAt: date.toISOString() }));
  }

  return (
    <View style={styles.options}>
      {isRouteVisible && (
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={plan.mode}
          onChange={(mode) => editPlan((current) => changeMode(current, mode))}
        />
      )}
      <WrapRow>
        <Chip
          icon={CalendarClock}
          label={formatDateTime(plan.startAt)}
          aria-label={`Start time: ${formatDateTime(plan.startAt)}`}
          onPress={() => setIsPickingStart(true)}
        />
        {onRegenerate && (
          <Chip
            icon={RefreshCw}
            label="Try another"
            disabled={isRegenerating}
            onPress={onRegenerate}
          />
        )}
        {isRace && (
          <Chip icon={Users} label={formatCount(plan.teams.length, 'team')} onPress={onEditTeams} />
        )}
        {isRace && isRouteVisible && plan.stops.length > 0 && (
          <Chip
            icon={Sparkles}
            label="Draft clues"
            disabled={isDraftingClues}
            onPress={onDraftClues}
          />
        )}
      </WrapRow>
      {isPickingStart && (
        <DateTimePicker
          mode="datetime"
          title="Start time"
          value={new Date(plan.startAt)}
          minimumDate={new Date(new Date().setHours(0, 0, 0, 0))}
          onConfirm={changeStart}
          onCancel={() => setIsPickingStart(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
