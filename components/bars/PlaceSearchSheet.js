import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Globe from 'lucide-react-native/icons/globe';

import EmptyState from '../EmptyState';
import Sheet from '../Sheet';
import PlaceSearch from './PlaceSearch';

/** A PlaceSearch in a sheet that closes on a selection. `children` replace the opening hint. */
export default function PlaceSearchSheet({
  visible,
  title,
  onSelect,
  onClose,
  children,
  ...searchProps
}) {
  function selectPlace(place) {
    onClose();
    onSelect(place);
  }

  return (
    <Sheet visible={visible} scroll={false} title={title} onClose={onClose}>
      <PlaceSearch autoFocus onSelect={selectPlace} {...searchProps}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {children || (
            <EmptyState
              icon={Globe}
              title="Anywhere in the world"
              message="Find a town, a neighbourhood, a station or a bar by its name."
            />
          )}
        </BottomSheetScrollView>
      </PlaceSearch>
    </Sheet>
  );
}
