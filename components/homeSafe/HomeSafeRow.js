import House from 'lucide-react-native/icons/house';
import { useState } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useRollCall, useUpdateRollCall } from '../../hooks/useRollCall';
import useToast from '../../hooks/useToast';
import { colors } from '../../styles';
import { playSuccessHaptic } from '../../utils/haptics';
import Button from '../Button';
import ListRow from '../ListRow';
import RollCallSheet from './RollCallSheet';
import { ROLL_CALL_STATUSES } from './rollCallStatuses';

/** How many are home, with the user's next step. Renders nothing once the roll call has expired. */
export default function HomeSafeRow({ crawlId }) {
  const { user } = useAuth();
  const { data: rollCall } = useRollCall(crawlId);
  const updateRollCall = useUpdateRollCall(crawlId);
  const { showError } = useToast();
  const isNarrow = useIsNarrowScreen();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!rollCall?.isOpen) return null;

  const { items } = rollCall;
  const homeCount = items.filter(({ status }) => status === 'home').length;
  const myStatus = items.find((entry) => entry.user.id === user.id)?.status ?? 'out';
  const { nextStatus } = ROLL_CALL_STATUSES[myStatus];
  const summary =
    homeCount === items.length ? 'Everyone is home' : `${homeCount} of ${items.length} home`;
  const setStatus = (status) =>
    updateRollCall.mutate(status, { onSuccess: playSuccessHaptic, onError: showError });

  return (
    <>
      <ListRow
        card
        icon={isNarrow ? undefined : House}
        iconColor={colors.success}
        title="Home safe"
        subtitle={summary}
        onPress={() => setIsSheetVisible(true)}
        actions={
          nextStatus && (
            <Button
              compact
              variant="secondary"
              label={ROLL_CALL_STATUSES[nextStatus].actionLabel}
              loading={updateRollCall.isPending}
              onPress={() => setStatus(nextStatus)}
            />
          )
        }
      />
      {isSheetVisible && (
        <RollCallSheet
          entries={items}
          userId={user.id}
          myStatus={myStatus}
          onChangeStatus={setStatus}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
