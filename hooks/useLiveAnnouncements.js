import { useEffect, useRef } from 'react';

import { getServerTime } from '../api/serverClock';
import { playSuccessHaptic, playWarningHaptic } from '../utils/haptics';
import { getAnnouncement } from '../utils/liveAnnouncements';
import useToast from './useToast';

const HAPTICS_BY_TONE = { success: playSuccessHaptic, frozen: playWarningHaptic };

/** Shows a toast, which a screen reader also speaks, for what others did since the last poll. */
export function useLiveAnnouncements(live) {
  const { showToast } = useToast();
  const previousLive = useRef(live);

  useEffect(() => {
    const announcement = getAnnouncement(previousLive.current, live, getServerTime());
    previousLive.current = live;
    if (!announcement) return;
    HAPTICS_BY_TONE[announcement.tone]?.();
    showToast(announcement.message, { tone: announcement.tone });
  }, [live, showToast]);
}
