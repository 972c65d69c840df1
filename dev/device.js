const DEFAULT_STATE = {
  /** @type {'granted' | 'undetermined' | 'denied'} */
  cameraPermission: 'granted',
  notificationPermission: 'undetermined',
  isAirplaneMode: false,
  /** The text of the QR code in front of the camera, if any. */
  qrCodeText: null,
  /** What the app asked of the operating system, such as `{ type: 'shareText', text }`. */
  events: [],
};

/** The simulated phone behind the stand-ins, apart from its GPS, which is in location.js. */
export function createDevice(initialState = {}) {
  let state = { ...DEFAULT_STATE, ...initialState };
  const listeners = new Set();

  function setState(patch) {
    state = { ...state, ...patch };
    listeners.forEach((listener) => listener(state));
  }

  return {
    getState: () => state,
    setState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    recordEvent(type, details) {
      setState({ events: [...state.events, { type, ...details }] });
    },
    /** Answers a system prompt with Allow, unless the user has decided already. */
    requestPermission(name) {
      if (state[name] === 'undetermined') {
        setState({ [name]: 'granted' });
      }
      return state[name];
    },
  };
}
