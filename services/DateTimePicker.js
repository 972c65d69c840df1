import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Button from '../components/Button';
import Sheet from '../components/Sheet';

/**
 * The phone's own picker. It opens when mounted, and ends with `onConfirm(date)` or `onCancel()`.
 *
 * @param {{ mode: 'date' | 'datetime', title: string, value: Date, minimumDate?: Date,
 *   maximumDate?: Date, onConfirm: (date: Date) => void, onCancel: () => void }} props
 */
export default function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidDialogs {...props} /> : <IosSheet {...props} />;
}

function IosSheet({ mode, title, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const [date, setDate] = useState(value);
  return (
    <Sheet visible title={title} onClose={onCancel}>
      <NativePicker
        mode={mode}
        display="spinner"
        themeVariant="dark"
        value={date}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.spinner}
      />
      <Button label="Done" onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

/** Android has no combined picker, so 'datetime' asks for the date and then for the time. */
function AndroidDialogs({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const openDialogs = useEffectEvent(() => {
    function openTimeDialog(date) {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        // The time dialog ignores minimumDate.
        onValueChange: (_event, time) => onConfirm(time < minimumDate ? minimumDate : time),
        onDismiss: onCancel,
      });
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      // A date alone is a date of birth, which lies decades from today's page of the calendar.
      display: mode === 'date' ? 'spinner' : 'default',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
      onDismiss: onCancel,
    });
  });

  useEffect(() => openDialogs(), []);
  return null;
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
