/** Keyed by the API's point `reason`. The server awards them; the app only displays them. */
export const POINTS = { checkin: 10, challenge: 15, race_win: 50, golf_win: 30 };
