import Building2 from 'lucide-react-native/icons/building-2';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import TrainFront from 'lucide-react-native/icons/train-front';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { getBarKind } from '../../constants/barKinds';
import { usePlaceSearch } from '../../hooks/usePlaces';
import { motion } from '../../styles';
import { getCountryName } from '../../utils/countries';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import TextField from '../TextField';
import BarRow from './BarRow';
import ResultList from './ResultList';

const MAX_QUERY_LENGTH = 100;
// A bar further away than this shows its town instead of its status and distance.
const LOCAL_DISTANCE_M = 15_000;
const PLACE_ICONS = { town: Building2, neighbourhood: MapPinned, station: TrainFront };

/**
 * One search box for towns, neighbourhoods, stations and bars, ranked by nearness to `center`.
 * `onSelect` receives an API Place. `children` show while the box is empty, and `footer` after results.
 * Use it in a Sheet with `scroll={false}`.
 */
export default function PlaceSearch({ center, autoFocus, onSelect, footer, children }) {
  const [text, setText] = useState('');
  const query = usePlaceSearch(text, center);
  const inputRef = useRef(null);

  // The keyboard waits for the enclosing sheet, which it would displace while that slides in.
  useEffect(() => {
    if (!autoFocus) return undefined;
    const timer = setTimeout(() => inputRef.current.focus(), 2 * motion.spring);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  function selectPlace(place) {
    Keyboard.dismiss();
    setText('');
    onSelect(place);
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="Search a bar or place"
        placeholder="Bar, area or town"
        hideLabel
        pill
        icon={Search}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        right={
          text ? (
            <IconButton icon={X} label="Clear search" variant="plain" onPress={() => setText('')} />
          ) : undefined
        }
      />
      {text.trim() === '' ? (
        children
      ) : (
        <ResultList
          query={query}
          items={query.data}
          renderItem={({ item }) => <PlaceRow place={item} onPress={() => selectPlace(item)} />}
          empty={
            <EmptyState
              icon={SearchX}
              title="Nothing by that name"
              message="Keep typing, or try the name of the town."
            />
          }
          footer={footer}
        />
      )}
    </>
  );
}

function PlaceRow({ place, onPress }) {
  const { bar } = place;
  if (bar?.distanceM <= LOCAL_DISTANCE_M) return <BarRow bar={bar} onPress={onPress} />;

  const { icon, color } = bar ? getBarKind(bar.kind) : { icon: PLACE_ICONS[place.kind] };
  const area = [place.region !== place.name && place.region, getCountryName(place.country)];
  return (
    <ListRow
      title={place.name}
      subtitle={area.filter(Boolean).join(', ')}
      left={<IconTile icon={icon} color={color} />}
      divider
      onPress={onPress}
    />
  );
}
