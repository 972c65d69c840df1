import { useState, useSyncExternalStore } from 'react';
import { colors, fonts } from '../../styles';
import { Choice, Toggle } from './fields';
import LoginSection from './LoginSection';
import PositionSection from './PositionSection';

const PERMISSIONS = ['granted', 'undetermined', 'denied'];
const TEST_MESSAGE = { title: 'Test message', body: 'From the dev panel', data: {} };

/** Controls the simulated phone. Its button sits in the status bar, where no screen draws. */
export default function DevPanel({ device, services }) {
  const [isOpen, setIsOpen] = useState(false);
  const state = useSyncExternalStore(device.subscribe, device.getState);

  return (
    <>
      <button style={styles.button} aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        {isOpen ? 'Close' : 'Dev panel'}
      </button>
      {isOpen && (
        <div style={styles.panel}>
          <LoginSection services={services} />
          <PositionSection location={services.location} />
          <Choice
            label="Camera permission"
            options={PERMISSIONS}
            value={state.cameraPermission}
            onChange={(cameraPermission) => device.setState({ cameraPermission })}
          />
          <Choice
            label="Notification permission"
            options={PERMISSIONS}
            value={state.notificationPermission}
            onChange={(notificationPermission) => device.setState({ notificationPermission })}
          />
          <Toggle
            label="Airplane mode"
            value={state.isAirplaneMode}
            onChange={(isAirplaneMode) => device.setState({ isAirplaneMode })}
          />
          <button onClick={() => services.push.emitMessage(TEST_MESSAGE)}>
            Tap a notification
          </button>
          {state.events.length > 0 && (
            <code style={styles.event}>{JSON.stringify(state.events.at(-1)).slice(0, 300)}</code>
          )}
        </div>
      )}
    </>
  );
}

const styles = {
  button: {
    position: 'fixed',
    top: 0,
    left: '50%',
    transform: 'translateX(-50%)',
    height: 20,
    padding: '0 16px',
    border: 0,
    borderRadius: '0 0 12px 12px',
    background: colors.black,
    color: colors.textMuted,
    font: `11px ${fonts.semiBold}`,
    cursor: 'pointer',
  },
  panel: {
    position: 'fixed',
    inset: '24px 12px auto',
    maxHeight: '85vh',
    overflowY: 'auto',
    display: 'grid',
    gap: 10,
    padding: 16,
    borderRadius: 16,
    background: colors.black,
    color: colors.text,
    colorScheme: 'dark',
    font: `13px ${fonts.medium}`,
  },
  event: { color: colors.textMuted, overflowWrap: 'anywhere' },
};
