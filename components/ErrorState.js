import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { getErrorMessage, isConnectionError } from '../api/client';
import { colors } from '../styles';
import EmptyState from './EmptyState';

const OFFLINE_APPEARANCE = { icon: CloudOff, color: colors.warning, title: 'No signal' };
const FAILURE_APPEARANCE = { icon: CircleAlert, color: colors.danger, title: "That didn't load" };

/** States the cause of `error` and offers Retry. Other props override those of the EmptyState. */
export default function ErrorState({ error, onRetry, ...stateProps }) {
  return (
    <EmptyState
      {...(isConnectionError(error) ? OFFLINE_APPEARANCE : FAILURE_APPEARANCE)}
      message={getErrorMessage(error)}
      actionLabel={onRetry && 'Retry'}
      actionIcon={RotateCw}
      onAction={() => onRetry()}
      {...stateProps}
    />
  );
}
