import Button from '../Button';
import Sheet from '../Sheet';
import Text from '../Text';

export default function StaleEditSheet({ submission }) {
  return (
    <Sheet
      visible={submission.isStale}
      title="This crawl has changed"
      onClose={submission.dismissStale}
    >
      <Text muted>
        It was edited somewhere else after you opened it, so your changes are not saved yet. Which
        plan do you want to keep?
      </Text>
      <Button
        label="Load the latest plan"
        loading={submission.pendingAction === 'loadLatest'}
        onPress={submission.loadLatestPlan}
      />
      <Button
        label="Replace it with mine"
        variant="secondary"
        loading={submission.pendingAction === 'overwrite'}
        onPress={submission.overwriteLatestPlan}
      />
    </Sheet>
  );
}
