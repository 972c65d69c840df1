import { useEffect, useState, useSyncExternalStore } from 'react';
import { apiClient } from '../../api/client';
import { Choice, Field, NumberField } from './fields';

const PERMISSIONS = ['granted', 'approximate', 'undetermined', 'denied', 'servicesOff'];
const BAR_RADIUS_M = 5000;

async function listBarsByName(position) {
  const { data } = await apiClient.get('/bars', { params: { ...position, radius: BAR_RADIUS_M } });
  return data.items.toSorted((a, b) => a.name.localeCompare(b.name));
}

export default function PositionSection({ location }) {
  const { position, accuracyM, permission } = useSyncExternalStore(
    location.subscribe,
    location.getState,
  );
  const [bars, setBars] = useState([]);

  useEffect(() => {
    // The list stays empty while signed out or in airplane mode.
    listBarsByName(location.getState().position).then(setBars, () => {});
  }, [location]);

  const moveTo = ({ lat, lon }) => location.setState({ position: { lat, lon } });

  return (
    <>
      <Field label="Stand at">
        <select defaultValue="" onChange={(event) => moveTo(bars[event.target.value])}>
          <option value="" disabled>
            Choose a bar
          </option>
          {bars.map((bar, index) => (
            <option key={bar.id} value={index}>
              {bar.name}
            </option>
          ))}
        </select>
      </Field>
      <NumberField
        label="Latitude"
        step="0.0005"
        value={position.lat}
        onChange={(lat) => moveTo({ ...position, lat })}
      />
      <NumberField
        label="Longitude"
        step="0.001"
        value={position.lon}
        onChange={(lon) => moveTo({ ...position, lon })}
      />
      <NumberField
        label="Accuracy (m)"
        step="10"
        value={accuracyM}
        onChange={(value) => location.setState({ accuracyM: value })}
      />
      <Choice
        label="Location permission"
        options={PERMISSIONS}
        value={permission}
        onChange={(value) => location.setState({ permission: value })}
      />
    </>
  );
}
