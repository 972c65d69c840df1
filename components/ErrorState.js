import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { colors } from '../styles';
import EmptyState from './EmptyState';

/** `error.message` is displayed, so it must be text for users, as the API client's errors are. */
export default function ErrorState({ title = "That didn't load", error, onRetry, ...stateProps }) {
  return (
    <EmptyState
      icon={CircleAlert}
      color={colors.danger}
      title={title}
      message={error?.message}
      actionLabel={onRetry && 'Retry'}
      actionIcon={RotateCw}
      onAction={() => onRetry()}
      {...stateProps}
    />
  );
}
