import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getServerTime } from '../../api/serverClock';
import { useServices } from '../../context/ServicesContext';
import { radius } from '../../styles';
import { formatDateTime } from '../../utils/format';
import { getRegionAround } from '../../utils/geo';
import PlaceSearchSheet from '../bars/PlaceSearchSheet';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import LocationNotice from '../location/LocationNotice';
import MapCanvas from '../map/MapCanvas';
import RangeCircle from '../map/RangeCircle';
import UserDot from '../map/UserDot';
import PageTitle from '../PageTitle';
import SelectField from '../SelectField';

const AREA_RADIUS_M = 400;

/** `startPoint` is `form.place`, else the device `position`. A null `form.startAt` means now. */
export default function StartStep({ form, startPoint, position, isLocating, onChange }) {
  const { DateTimePicker } = useServices();
  const [isSearching, setIsSearching] = useState(false);
  const [pickerOpenedAt, setPickerOpenedAt] = useState(null);

  function selectPosition() {
    setIsSearching(false);
    onChange({ place: null });
  }

  function selectTime(date) {
    setPickerOpenedAt(null);
    onChange({ startAt: date.getTime() > getServerTime() ? date : null });
  }

  return (
    <>
      <PageTitle title="Where and when?" subtitle="The first stop is close to your start." />
      <SelectField
        label="Start near"
        icon={MapPin}
        value={form.place?.name ?? (position ? 'My location' : undefined)}
        placeholder={isLocating ? 'Finding you…' : 'Search a place'}
        onPress={() => setIsSearching(true)}
      />
      <SelectField
        label="Start time"
        icon={CalendarClock}
        value={form.startAt ? formatDateTime(form.startAt) : 'Now'}
        onPress={() => setPickerOpenedAt(new Date(getServerTime()))}
      />
      {startPoint ? (
        <MapCanvas
          style={styles.map}
          region={getRegionAround(startPoint, AREA_RADIUS_M * 1.15)}
          interactive={false}
        >
          <RangeCircle center={startPoint} radiusM={AREA_RADIUS_M} />
          {position && <UserDot point={position} />}
        </MapCanvas>
      ) : (
        <LocationNotice purpose="start from where you are" />
      )}
      <PlaceSearchSheet
        visible={isSearching}
        title="Start near"
        center={startPoint}
        onSelect={(place) => onChange({ place })}
        onClose={() => setIsSearching(false)}
      >
        {position && (
          <ListRow
            title="My location"
            left={<IconTile icon={LocateFixed} />}
            onPress={selectPosition}
          />
        )}
      </PlaceSearchSheet>
      {pickerOpenedAt && (
        <DateTimePicker
          mode="datetime"
          title="Start time"
          value={form.startAt ?? pickerOpenedAt}
          minimumDate={pickerOpenedAt}
          onConfirm={selectTime}
          onCancel={() => setPickerOpenedAt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 160, marginTop: 4, borderRadius: radius.card },
});
