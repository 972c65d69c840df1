import Route from 'lucide-react-native/icons/route';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { StyleSheet, View } from 'react-native';

import { MAX_STOP_COUNT, MIN_STOP_COUNT, SECONDS_PER_STOP } from '../../constants/vibes';
import { colors, spacing } from '../../styles';
import { formatDuration } from '../../utils/format';
import Card from '../Card';
import OptionCard from '../OptionCard';
import PageTitle from '../PageTitle';
import SectionLabel from '../SectionLabel';
import Stepper from '../Stepper';
import Text from '../Text';

export default function StopsStep({ form, onChange }) {
  return (
    <>
      <PageTitle title="How many stops?" subtitle="We keep the walks between them short." />
      <Card style={styles.stepper}>
        <Stepper
          large
          label="stops"
          value={form.stopCount}
          min={MIN_STOP_COUNT}
          max={MAX_STOP_COUNT}
          onChange={(stopCount) => onChange({ stopCount })}
        />
        <Text variant="small" muted align="center">
          About {formatDuration(form.stopCount * SECONDS_PER_STOP)} in all
        </Text>
      </Card>
      <SectionLabel>The route</SectionLabel>
      <View role="radiogroup" aria-label="The route" style={styles.options}>
        <OptionCard
          title="Show me the plan"
          subtitle="See every stop and change what you like"
          icon={Route}
          selected={!form.isSurprise}
          onPress={() => onChange({ isSurprise: false })}
        />
        <OptionCard
          title="Surprise race"
          subtitle="Teams follow clues to stops that even you can't see"
          icon={VenetianMask}
          color={colors.danger}
          selected={form.isSurprise}
          onPress={() => onChange({ isSurprise: true })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.xs, paddingVertical: spacing.xl },
  options: { gap: spacing.md },
});
