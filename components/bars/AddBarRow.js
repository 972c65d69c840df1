import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';

import IconTile from '../IconTile';
import ListRow from '../ListRow';

/** The last row of a list of bars. */
export default function AddBarRow({ onPress }) {
  return (
    <ListRow
      title="Add a missing bar"
      subtitle="Know one that isn't listed?"
      left={<IconTile icon={MapPinPlus} />}
      onPress={onPress}
    />
  );
}
