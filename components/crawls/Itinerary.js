import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import Card from '../Card';
import LegRow from './LegRow';
import StopSummary from './StopSummary';

/** The read-only list of a crawl's stops and walks. A visible stop calls `onPressBar(bar)`. */
export default function Itinerary({ crawl, onPressBar }) {
  return (
    <View>
      {crawl.stops.map((stop, index) => (
        <View key={stop.id}>
          {index > 0 && <LegRow leg={stop.leg} />}
          <Card
            padded={false}
            style={styles.card}
            onPress={stop.bar && onPressBar && (() => onPressBar(stop.bar))}
          >
            <StopSummary stop={stop} number={index + 1} showPar={crawl.mode === 'golf'} />
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.md },
});
