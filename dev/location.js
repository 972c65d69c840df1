export const DEFAULT_LOCATION_STATE = {
  position: { lat: 60.1699, lon: 24.9445 }, // central Helsinki; null means that GPS never answers
  accuracyM: 10,
  permission: 'granted',
  promptResult: 'granted', // the permission that the system prompt leaves behind
};

/**
 * Creates a LocationService whose position, accuracy and permission are set with `setState`.
 *
 * @param {Partial<typeof DEFAULT_LOCATION_STATE>} [initialState]
 */
export function createLocationStandIn(initialState) {
  let state = { ...DEFAULT_LOCATION_STATE, settingsOpenCount: 0, ...initialState };
  const listeners = new Set();

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getState: () => state,
    setState,
    subscribe,

    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') setState({ permission: state.promptResult });
      return state.permission;
    },
    onPermissionChange: subscribe,
    openSettings: async () => setState({ settingsOpenCount: state.settingsOpenCount + 1 }),
    watchPosition({ onPosition }) {
      function emitPosition() {
        const { position, accuracyM, permission } = state;
        if (position && (permission === 'granted' || permission === 'approximate')) {
          onPosition({ lat: position.lat, lon: position.lon, accuracyM });
        }
      }
      emitPosition();
      return subscribe(emitPosition);
    },
  };
}
