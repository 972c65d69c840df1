import { StyleSheet, View } from 'react-native';

import { VIBES } from '../../constants/vibes';
import { spacing } from '../../styles';
import OptionCard from '../OptionCard';
import PageTitle from '../PageTitle';

export default function VibeStep({ form, onChange }) {
  return (
    <>
      <PageTitle title="What kind of night?" subtitle="We skip bars that we know are closed." />
      <View role="radiogroup" aria-label="Vibe" style={styles.options}>
        {Object.entries(VIBES).map(([vibe, { label, description, icon, color }]) => (
          <OptionCard
            key={vibe}
            aria-label={label}
            accessibilityHint={description}
            title={label}
            subtitle={description}
            icon={icon}
            color={color}
            selected={vibe === form.vibe}
            onPress={() => onChange({ vibe })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
