import { useMutation } from '@tanstack/react-query';

import { getServerTime } from '../api/serverClock';
import { CHECK_IN_COOLDOWN_MS } from '../constants/checkIn';
import { useServices } from '../context/ServicesContext';
import { samplePosition } from '../services/location/samplePosition';
import { getSampleRefusal, isOutOfRange, selectCheckInBar } from '../utils/checkIn';
import { playSuccessHaptic, playWarningHaptic } from '../utils/haptics';
import { useLocationPermission } from './useLocationPermission';
import { useOfflineQueue, usePendingItems } from './useOfflineQueue';
import { usePosition } from './usePosition';
import { useIsInFuture } from './useServerTime';
import useToast from './useToast';

const BLOCKING_PERMISSIONS = ['denied', 'approximate', 'servicesOff'];

/**
 * The state behind CheckInButton and CheckInHint. `status` is the first that applies of frozen,
 * busy, pending, blocked (by the permission), outOfRange, cooldown and ready.
 *
 * @param {object} options
 * @param {object} [options.bar] Omitted at a hidden race stop, which `crawlId` alone identifies.
 * @param {object} [options.catchUpBar] See selectCheckInBar.
 * @param {string} [options.crawlId]
 * @param {string} [options.lastCheckInAt] The user's latest check-in at `bar`.
 * @param {string} [options.frozenUntil]
 */
export function useCheckIn({ bar: nextBar, catchUpBar, crawlId, lastCheckInAt, frozenUntil }) {
  const { position, permission } = usePosition();
  const bar = selectCheckInBar({ bar: nextBar, catchUpBar, position });
  const mutation = useCheckInMutation(crawlId);

  const cooldownEndsAt = lastCheckInAt && Date.parse(lastCheckInAt) + CHECK_IN_COOLDOWN_MS;
  const isCoolingDown = useIsInFuture(cooldownEndsAt);
  const isFrozen = useIsInFuture(frozenUntil);
  const isQueued = usePendingItems('checkIn').some(
    ({ payload, status }) => bar && payload.barId === bar.id && status === 'pending',
  );

  function getStatus() {
    if (isFrozen) return 'frozen';
    if (mutation.isPending) return 'busy';
    if (isQueued) return 'pending';
    if (BLOCKING_PERMISSIONS.includes(permission)) return 'blocked';
    if (bar && position && isOutOfRange(position, bar)) return 'outOfRange';
    return isCoolingDown ? 'cooldown' : 'ready';
  }

  const hasBadPosition =
    mutation.data?.status === 'badPosition' && mutation.variables.bar?.id === bar?.id;
  return {
    status: getStatus(),
    bar,
    position,
    permission,
    frozenUntil,
    cooldownEndsAt,
    positionMessage: hasBadPosition ? mutation.data.message : undefined,
    submit: () => mutation.mutate({ bar }),
  };
}

function useCheckInMutation(crawlId) {
  const { location } = useServices();
  const { permission, requestPermission } = useLocationPermission();
  const { submit } = useOfflineQueue();
  const { showToast, showError } = useToast();

  async function checkIn({ bar }) {
    // The tap decides the finishing order, and sampling can take 15 s.
    const occurredAt = new Date(getServerTime()).toISOString();
    if (permission !== 'granted' && (await requestPermission()) !== 'granted') {
      return { status: 'cancelled' };
    }

    const position = await samplePosition(location);
    const message = getSampleRefusal(position, bar);
    if (message) return { status: 'badPosition', message };

    return submit({
      kind: 'checkIn',
      label: bar ? `Check-in at ${bar.name}` : 'Check-in at the mystery stop',
      payload: { barId: bar?.id, crawlId, ...position, occurredAt },
    });
  }

  function reportOutcome({ status, reply, message }) {
    if (status === 'refused' || status === 'badPosition') playWarningHaptic();
    // A toast, because the pending item can unmount the button before the server answers.
    if (status === 'refused') showToast(message, { tone: 'danger' });
    if (status === 'queued' || status === 'sent') playSuccessHaptic();
    if (status === 'queued') {
      showToast("Check-in saved. It will send when you're back online.", { tone: 'info' });
    }
    if (status === 'sent') {
      const points = reply.points > 0 ? ` · +${reply.points} points` : '';
      showToast(`Checked in at ${reply.bar.name}${points}`);
    }
  }

  return useMutation({ mutationFn: checkIn, onSuccess: reportOutcome, onError: showError });
}
