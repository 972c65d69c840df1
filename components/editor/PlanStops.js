import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { STOP_COUNT } from '../../constants/crawlLimits';
import { addStop, moveStop, orderStops, updateStop } from '../../utils/plan';
import BarPickerSheet from '../bars/BarPickerSheet';
import Button from '../Button';
import EditorStopList from './EditorStopList';
import StopSheet from './StopSheet';

/** The editable stops of `plan`, with the sheets that add, edit and swap one. */
export default function PlanStops({ plan, route, editPlan, actions, scrollRef }) {
  const [editedKey, setEditedKey] = useState(null);
  const [swappedStop, setSwappedStop] = useState(null);
  const [isAdding, setIsAdding] = useState(false);

  const stops = plan.stops.map((stop, index) => ({ ...stop, ...route?.stops?.[index] }));
  const editedIndex = stops.findIndex((stop) => stop.key === editedKey);
  const lastStop = stops.at(-1);
  const barIds = stops.map((stop) => stop.key);

  const stopProps = {
    mode: plan.mode,
    onMove: (stop, toIndex) => editPlan((current) => moveStop(current, stop.key, toIndex)),
    onSwap(stop) {
      setEditedKey(null);
      setSwappedStop(stop);
    },
    onDelete(stop) {
      setEditedKey(null);
      actions.deleteStop(stop.key);
    },
  };

  return (
    <View>
      <EditorStopList
        {...stopProps}
        stops={stops}
        legs={route?.legs}
        scrollRef={scrollRef}
        onEdit={(stop) => setEditedKey(stop.key)}
        onReorder={(stopKeys) => editPlan((current) => orderStops(current, stopKeys))}
      />
      <Button
        label="Add stop"
        icon={Plus}
        variant={stops.length < STOP_COUNT.min ? 'primary' : 'secondary'}
        disabledReason={
          stops.length >= STOP_COUNT.max && `A crawl has at most ${STOP_COUNT.max} stops.`
        }
        onPress={() => setIsAdding(true)}
      />
      <StopSheet
        {...stopProps}
        stop={stops[editedIndex]}
        index={editedIndex}
        stopCount={stops.length}
        onChange={(stop, changes) => editPlan((current) => updateStop(current, stop.key, changes))}
        onClose={() => setEditedKey(null)}
      />
      <BarPickerSheet
        visible={isAdding}
        title={`Add stop ${stops.length + 1}`}
        center={lastStop?.bar}
        excludeBarIds={barIds}
        onSelect={(bar) => editPlan((current) => addStop(current, bar))}
        onClose={() => setIsAdding(false)}
      />
      <BarPickerSheet
        visible={swappedStop !== null}
        title={`Swap ${swappedStop?.bar.name}`}
        center={swappedStop?.bar}
        openAt={swappedStop?.arrivalAt}
        excludeBarIds={barIds}
        onSelect={(bar) => actions.swapBar(swappedStop.key, bar)}
        onClose={() => setSwappedStop(null)}
      />
    </View>
  );
}
