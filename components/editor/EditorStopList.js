import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { formatTime } from '../../utils/format';
import { playSelectionHaptic } from '../../utils/haptics';
import LegRow from '../crawls/LegRow';
import EditorStop from './EditorStop';

/** `stops` carry their schedule. `scrollRef` lets a drag scroll the screen. */
export default function EditorStopList({ stops, legs, scrollRef, onReorder, ...stopProps }) {
  function renderStop({ item: stop, index }) {
    const isLast = index === stops.length - 1;
    return (
      <View>
        <EditorStop stop={stop} index={index} stopCount={stops.length} {...stopProps} />
        {isLast ? (
          <LegRow
            icon={Moon}
            label={stop.leaveAt && `Ends at ${formatTime(stop.leaveAt, stop.bar.timeZone)}`}
          />
        ) : (
          <LegRow leg={legs?.[index]} />
        )}
      </View>
    );
  }

  return (
    <Sortable.Grid
      data={stops}
      keyExtractor={(stop) => stop.key}
      renderItem={renderStop}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      overDrag="vertical"
      scrollableRef={scrollRef}
      onDragStart={() => playSelectionHaptic()}
      onDragEnd={({ indexToKey }) => onReorder(indexToKey)}
    />
  );
}
