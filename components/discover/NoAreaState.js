import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';

import Button from '../Button';
import EmptyState from '../EmptyState';
import Header from '../Header';
import LocationNotice from '../location/LocationNotice';
import Screen from '../Screen';

/** Discover without a position or an earlier search to centre the map on. */
export default function NoAreaState({ onSearch }) {
  return (
    <Screen
      header={<Header large title="Discover" />}
      footer={<Button label="Search a bar or place" icon={Search} onPress={onSearch} />}
    >
      <LocationNotice purpose="see the bars around you" />
      <EmptyState
        icon={MapPinned}
        title="Where are you going out?"
        message="Search for a town or a neighbourhood to see its bars."
      />
    </Screen>
  );
}
