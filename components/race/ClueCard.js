import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/client';
import { useGuessStop } from '../../hooks/useRace';
import { fonts, spacing } from '../../styles';
import IconButton from '../IconButton';
import CheckedInTag from '../live/CheckedInTag';
import PromptCard from '../live/PromptCard';
import Text from '../Text';
import TextField from '../TextField';

const MAX_GUESS_LENGTH = 200;

/** The clue of the team's hidden stop, and the field in which to name the bar. */
export default function ClueCard({ crawlId, stop }) {
  const [name, setName] = useState('');
  const guessStop = useGuessStop(crawlId);
  const isBlank = name.trim() === '';
  const wrongGuessMessage =
    guessStop.data?.isCorrect === false && 'Not that one. Try another name.';

  function changeName(nextName) {
    setName(nextName);
    if (!guessStop.isPending) guessStop.reset();
  }

  function submitGuess() {
    if (!isBlank) guessStop.mutate(name.trim());
  }

  return (
    <PromptCard overline={`Clue for stop ${stop.order}`} right={<CheckedInTag stop={stop} />}>
      <Text variant="heading" style={styles.clue}>
        {stop.clue}
      </Text>
      <TextField
        hideLabel
        label="Name the bar"
        placeholder="Name the bar"
        value={name}
        error={guessStop.error ? getErrorMessage(guessStop.error) : wrongGuessMessage}
        maxLength={MAX_GUESS_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={changeName}
        onSubmitEditing={submitGuess}
        right={
          <IconButton
            icon={ArrowRight}
            label="Guess"
            variant="primary"
            loading={guessStop.isPending}
            disabled={isBlank}
            onPress={submitGuess}
          />
        }
      />
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  clue: { fontFamily: fonts.semiBold, lineHeight: 27, marginBottom: spacing.xs },
});
