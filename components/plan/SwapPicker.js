import { listBarIds } from '../../utils/liveSchedule';
import BarPickerSheet from '../bars/BarPickerSheet';

/** Picks a replacement for `stop` among the nearby bars that are not closed on arrival. */
export default function SwapPicker({ stop, stops, ...pickerProps }) {
  return (
    <BarPickerSheet
      visible
      title={`Swap stop ${stop.order}`}
      center={stop.bar}
      openAt={stop.arrivalAt}
      excludeBarIds={listBarIds(stops)}
      {...pickerProps}
    />
  );
}
