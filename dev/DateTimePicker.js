import { useState } from 'react';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import TextField from '../components/TextField';

const FORMATS = { date: 'YYYY-MM-DD', datetime: 'YYYY-MM-DD hh:mm' };

function formatLocalTime(date, mode) {
  // Swedish writes dates in ISO order.
  return date.toLocaleString('sv').slice(0, FORMATS[mode].length);
}

function parseLocalTime(text) {
  const [day, time = '00:00'] = text.trim().split(' ');
  return new Date(`${day}T${time}`);
}

function DateTimeForm({ mode, title, value, onConfirm }) {
  const [text, setText] = useState(formatLocalTime(value, mode));
  const date = parseLocalTime(text);
  return (
    <>
      <TextField label={title} hideLabel hint={FORMATS[mode]} value={text} onChangeText={setText} />
      <Button
        label="Done"
        disabled={Number.isNaN(date.getTime())}
        onPress={() => onConfirm(date)}
      />
    </>
  );
}

/** A text field in place of the phone's date and time picker. */
export default function DateTimePicker({ onCancel, ...formProps }) {
  return (
    <Sheet visible title={formProps.title} onClose={onCancel}>
      <DateTimeForm {...formProps} />
    </Sheet>
  );
}
