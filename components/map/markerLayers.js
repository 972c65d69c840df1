/** The z-index of each kind of marker. Stops are on top, so that no person covers a number. */
export const MARKER_LAYERS = { pin: 1, cluster: 2, user: 3, avatar: 4, stop: 5, currentStop: 6 };
