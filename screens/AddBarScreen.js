import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorCode, getErrorMessage } from '../api/client';
import Banner from '../components/Banner';
import KindPicker from '../components/bars/KindPicker';
import PinPicker from '../components/bars/PinPicker';
import Button from '../components/Button';
import DiscardSheet from '../components/DiscardSheet';
import Header from '../components/Header';
import Screen from '../components/Screen';
import Text from '../components/Text';
import TextField from '../components/TextField';
import { useAddBar } from '../hooks/useBars';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import useToast from '../hooks/useToast';

const MAX_NAME_LENGTH = 80;
const NAME_ERROR_CODES = ['duplicate_bar', 'invalid_name', 'name_not_allowed'];

/** With `returnsOnSave`, saving goes back instead of opening the new bar. */
export default function AddBarScreen({ navigation, route }) {
  const { lat, lon, returnsOnSave } = route.params;
  const [name, setName] = useState('');
  const [kind, setKind] = useState('bar');
  const [point, setPoint] = useState({ lat, lon });
  const [isNameMissing, setIsNameMissing] = useState(false);
  const nameRef = useRef(null);
  const addition = useAddBar();
  const hasName = name.trim() !== '';
  const discardPrompt = useDiscardPrompt(hasName);
  const { showToast } = useToast();

  const errorMessage = addition.error && getErrorMessage(addition.error);
  const isNameError = NAME_ERROR_CODES.includes(getErrorCode(addition.error));
  const nameRefusal = isNameError ? errorMessage : undefined;

  function changeName(nextName) {
    if (addition.isError) addition.reset();
    setIsNameMissing(false);
    setName(nextName);
  }

  function saveBar() {
    if (!hasName) {
      setIsNameMissing(true);
      nameRef.current.focus();
      return;
    }
    addition.mutate(
      { name: name.trim(), kind, ...point },
      {
        onSuccess: (bar) => {
          showToast('Bar added');
          discardPrompt.allowLeave();
          if (returnsOnSave) navigation.goBack();
          else navigation.replace('BarDetail', { barId: bar.id });
        },
      },
    );
  }

  return (
    <Screen
      header={<Header title="Add a bar" back="close" />}
      footer={
        <>
          {errorMessage && !isNameError && <Banner tone="danger" message={errorMessage} />}
          <Button label="Add bar" loading={addition.isPending} onPress={saveBar} />
        </>
      }
    >
      <TextField
        ref={nameRef}
        label="Name"
        placeholder="As on its sign"
        value={name}
        onChangeText={changeName}
        error={isNameMissing ? "Enter the bar's name." : nameRefusal}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <KindPicker value={kind} onChange={setKind} />
      <PinPicker initialPoint={{ lat, lon }} onChange={setPoint} style={styles.map} />
      <Text variant="small" muted>
        You and your crawls can use it right away. Everyone sees it once two other people have
        checked in there.
      </Text>
      <DiscardSheet
        prompt={discardPrompt}
        title="Discard this bar?"
        message="It hasn't been added yet."
        confirmLabel="Discard"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 224 },
});
