import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { STOP_COUNT } from '../../constants/crawlLimits';
import { useAddStop, useDropStop, useReplaceStopBar } from '../../hooks/useLivePlan';
import useToast from '../../hooks/useToast';
import { colors } from '../../styles';
import { listBarIds } from '../../utils/liveSchedule';
import BarPickerSheet from '../bars/BarPickerSheet';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import IconButton from '../IconButton';
import StopRow from '../live/StopRow';
import Sheet from '../Sheet';
import Text from '../Text';
import SwapPicker from './SwapPicker';

const getStopName = (stop) => stop.bar?.name ?? `stop ${stop.order}`;

/** The organiser replaces, drops or adds a stop of the live crawl. */
export default function PlanSheet({ live: { crawl, stops, currentStop, canChooseBars }, onClose }) {
  const addStop = useAddStop(crawl.id);
  const replaceStopBar = useReplaceStopBar(crawl.id);
  const { showError } = useToast();
  const [edit, setEdit] = useState(null);
  const closeEdit = () => setEdit(null);

  if (edit?.action === 'drop') {
    return <DropSheet crawl={crawl} stop={edit.stop} onClose={closeEdit} />;
  }
  if (edit?.action === 'swap') {
    const swapBar = (bar) =>
      replaceStopBar.mutate({ stopId: edit.stop.id, barId: bar.id }, { onError: showError });
    return <SwapPicker stop={edit.stop} stops={stops} onSelect={swapBar} onClose={closeEdit} />;
  }
  if (edit?.action === 'add') {
    const { bar, arrivalAt, minutes } = stops.at(-1);
    return (
      <BarPickerSheet
        visible
        center={bar}
        openAt={Date.parse(arrivalAt) + minutes * 60_000}
        excludeBarIds={listBarIds(stops)}
        onSelect={({ id }) => addStop.mutate(id, { onError: showError })}
        onClose={closeEdit}
      />
    );
  }

  return (
    <Sheet
      visible
      title="Change the plan"
      subtitle="Everyone is told, and points already earned stay."
      onClose={onClose}
    >
      <View>
        {stops.map((stop) => (
          <StopRow
            key={stop.id}
            divider
            stop={stop}
            currentStop={currentStop}
            actions={
              !stop.isReached && (
                <>
                  {canChooseBars && (
                    <IconButton
                      icon={ArrowLeftRight}
                      label={`Swap ${getStopName(stop)}`}
                      loading={
                        replaceStopBar.isPending && replaceStopBar.variables.stopId === stop.id
                      }
                      onPress={() => setEdit({ action: 'swap', stop })}
                    />
                  )}
                  {stops.length > STOP_COUNT.min && (
                    <IconButton
                      icon={Trash}
                      label={`Drop ${getStopName(stop)}`}
                      color={colors.danger}
                      onPress={() => setEdit({ action: 'drop', stop })}
                    />
                  )}
                </>
              )
            }
          />
        ))}
      </View>
      {canChooseBars ? (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a stop"
          loading={addStop.isPending}
          disabledReason={
            stops.length >= STOP_COUNT.max && `A crawl has up to ${STOP_COUNT.max} stops.`
          }
          onPress={() => setEdit({ action: 'add' })}
        />
      ) : (
        <Text variant="small" muted align="center">
          The route is hidden from you too, so you can only drop stops.
        </Text>
      )}
    </Sheet>
  );
}

function DropSheet({ crawl, stop, onClose }) {
  const dropStop = useDropStop(crawl.id);
  return (
    <ConfirmSheet
      visible
      destructive
      title={`Drop ${getStopName(stop)}?`}
      message={
        crawl.mode === 'golf'
          ? 'The hole will count for nobody.'
          : 'The route will leave it out for everyone.'
      }
      confirmLabel="Drop stop"
      loading={dropStop.isPending}
      error={dropStop.error}
      onConfirm={() => dropStop.mutate(stop.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
