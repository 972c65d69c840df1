import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Intercepts leaving the screen while `hasEdits`. While `isPrompting`, the screen asks and then
 * calls `confirmLeave` or `cancelLeave`. `allowLeave` lets the next navigation through unasked.
 */
export function useDiscardPrompt(hasEdits) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isPrompting: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    allowLeave() {
      isLeaveAllowed.current = true;
    },
  };
}
