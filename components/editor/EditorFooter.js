import Check from 'lucide-react-native/icons/check';

import { STOP_COUNT } from '../../constants/crawlLimits';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { getPublishProblem, getSaveProblem } from '../../utils/plan';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

/** `pendingAction` names the request in flight, during which both buttons ignore taps. */
export default function EditorFooter({ plan, isDraft, isSaved, pendingAction, onSave, onPublish }) {
  const { isLargeText } = useLargeTextLayout();
  const saveProblem = getSaveProblem(plan);

  if (!isDraft) {
    const hasTooFewStops = plan.stops.length < STOP_COUNT.min;
    return (
      <Button
        label="Save changes"
        loading={pendingAction === 'save'}
        disabledReason={
          hasTooFewStops ? `A published crawl needs ${STOP_COUNT.min} stops.` : saveProblem
        }
        onPress={onSave}
      />
    );
  }

  const publishProblem = getPublishProblem(plan);
  const saveLabel = isLargeText ? 'Save' : 'Save draft';
  return (
    <ButtonRow note={saveProblem ?? publishProblem}>
      <Button
        label={isSaved ? 'Saved' : saveLabel}
        aria-label={isSaved ? 'Saved' : 'Save draft'}
        icon={isSaved && !isLargeText ? Check : undefined}
        variant="secondary"
        loading={pendingAction === 'save'}
        disabled={isSaved || Boolean(saveProblem)}
        onPress={onSave}
      />
      <Button
        label="Publish"
        loading={pendingAction === 'publish'}
        disabled={Boolean(publishProblem)}
        onPress={onPublish}
      />
    </ButtonRow>
  );
}
