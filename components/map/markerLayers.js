/** The z-index of each kind of marker. */
export const MARKER_LAYERS = { pin: 1, cluster: 2, stop: 3, currentStop: 4, avatar: 5, user: 6 };
