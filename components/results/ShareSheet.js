import Share2 from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useShareView } from '../../hooks/useResults';
import useToast from '../../hooks/useToast';
import { colors, radius, spacing } from '../../styles';
import { formatDate } from '../../utils/format';
import { formatHeadline } from '../../utils/results';
import Button from '../Button';
import Card from '../Card';
import Logo from '../Logo';
import Sheet from '../Sheet';
import Text from '../Text';
import Figures from './Figures';
import Glow from './Glow';
import RouteSketch from './RouteSketch';

const SKETCH_HEIGHT_RATIO = 0.25;

/** Previews the picture of the night and hands exactly that view to the share sheet. */
export default function ShareSheet({ results, standings, onClose }) {
  const pictureRef = useRef(null);
  const shareView = useShareView(pictureRef);
  const { showError } = useToast();
  const { height: windowHeight } = useWindowDimensions();
  const { crawl } = results;

  return (
    <Sheet visible title="Keep the night" onClose={onClose}>
      <Card padded={false} style={styles.frame}>
        {/* Android can capture only a view that is not flattened away. */}
        <View ref={pictureRef} collapsable={false} style={styles.picture}>
          <Glow />
          <View style={styles.row}>
            <Logo size={20} />
            <Text variant="captionStrong" muted>
              {formatDate(crawl.startedAt)}
            </Text>
          </View>
          <View>
            <Text variant="overline" color={colors.textAccent}>
              {crawl.title}
            </Text>
            <Text variant="largeTitle">{formatHeadline(results, standings)}</Text>
          </View>
          <RouteSketch
            stops={crawl.stops}
            height={Math.round(windowHeight * SKETCH_HEIGHT_RATIO)}
          />
          <Figures results={results} />
          <Text variant="caption" muted align="center">
            Route © OpenStreetMap contributors
          </Text>
        </View>
      </Card>
      <Button
        icon={Share2}
        label="Share picture"
        loading={shareView.isPending}
        onPress={() => shareView.mutate(undefined, { onError: showError })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.sheet },
  picture: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.surfaceSunken },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
