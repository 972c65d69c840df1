import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CHALLENGE_MAX_LENGTH,
  CLUE_MAX_LENGTH,
  STOP_MINUTES,
  STOP_PAR,
} from '../../constants/crawlLimits';
import { spacing } from '../../styles';
import { formatDuration } from '../../utils/format';
import { formatStopSlot } from '../../utils/stopText';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconButton from '../IconButton';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import Stepper from '../Stepper';
import Text from '../Text';
import TextField from '../TextField';

const MINUTES_STEP = 5;

/** Edits `stop`, and is closed without one. Every change reaches the plan at once. */
export default function StopSheet({ stop, onClose, ...formProps }) {
  return (
    <Sheet
      visible={Boolean(stop)}
      title={stop?.bar.name}
      subtitle={stop?.bar.address}
      onClose={onClose}
    >
      <StopForm stop={stop} {...formProps} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

function StopForm({ stop, index, stopCount, mode, onChange, onMove, onSwap, onDelete }) {
  const [texts, setTexts] = useState({ clue: stop.clue, challengeText: stop.challengeText });

  function changeTexts(changes) {
    setTexts({ ...texts, ...changes });
    onChange(stop, changes);
  }

  return (
    <>
      {stop.isClosedOnArrival && (
        <Banner tone="warning" message={`${formatStopSlot(stop)}. Move it or swap it.`} />
      )}
      <RowGroup>
        <SettingRow label="Stay">
          <Stepper
            label="minutes"
            value={stop.minutes}
            min={STOP_MINUTES.min}
            max={STOP_MINUTES.max}
            step={MINUTES_STEP}
            formatValue={(minutes) => formatDuration(minutes * 60)}
            onChange={(minutes) => onChange(stop, { minutes })}
            style={styles.control}
          />
        </SettingRow>
        {mode === 'golf' && (
          <SettingRow label="Par">
            <Stepper
              label="par"
              value={stop.par}
              min={STOP_PAR.min}
              max={STOP_PAR.max}
              onChange={(par) => onChange(stop, { par })}
              style={styles.control}
            />
          </SettingRow>
        )}
        <SettingRow label="Order">
          <View style={[styles.control, styles.order]}>
            <IconButton
              icon={ArrowUp}
              label="Move earlier"
              disabled={index === 0}
              onPress={() => onMove(stop, index - 1)}
            />
            <Text variant="subheading" maxFontSizeMultiplier={1.5} aria-live="polite">
              {index + 1} of {stopCount}
            </Text>
            <IconButton
              icon={ArrowDown}
              label="Move later"
              disabled={index === stopCount - 1}
              onPress={() => onMove(stop, index + 1)}
            />
          </View>
        </SettingRow>
      </RowGroup>
      {mode === 'race' && index > 0 && (
        <TextField
          label="Clue"
          placeholder="Describe this bar without naming it"
          value={texts.clue}
          onChangeText={(clue) => changeTexts({ clue })}
          maxLength={CLUE_MAX_LENGTH}
          multiline
          showCount
        />
      )}
      <TextField
        label="Challenge (optional, +15 points)"
        placeholder="Take a group photo"
        value={texts.challengeText}
        onChangeText={(challengeText) => changeTexts({ challengeText })}
        maxLength={CHALLENGE_MAX_LENGTH}
        multiline={mode === 'race'}
      />
      <ButtonRow>
        <Button
          label="Swap bar"
          icon={Repeat}
          variant="secondary"
          compact
          onPress={() => onSwap(stop)}
        />
        <Button
          label="Remove"
          icon={Trash}
          variant="danger"
          compact
          onPress={() => onDelete(stop)}
        />
      </ButtonRow>
    </>
  );
}

function SettingRow({ label, children }) {
  return (
    <View style={styles.setting}>
      <Text variant="bodyStrong">{label}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  control: { minWidth: 176, marginLeft: 'auto', justifyContent: 'space-between' },
  order: { gap: spacing.sm, flexDirection: 'row', alignItems: 'center' },
});
