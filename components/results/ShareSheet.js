import Share2 from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useShareView } from '../../hooks/useResults';
import useToast from '../../hooks/useToast';
import { colors, radius, spacing } from '../../styles';
import { formatDate } from '../../utils/format';
import { formatHeadline, listFigures } from '../../utils/results';
import Button from '../Button';
import Card from '../Card';
import Logo from '../Logo';
import Sheet from '../Sheet';
import Text from '../Text';
import Glow from './Glow';
import Headline from './Headline';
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
            <PictureText variant="captionStrong" muted>
              {formatDate(crawl.startedAt)}
            </PictureText>
          </View>
          <View>
            <PictureText variant="overline" color={colors.textAccent}>
              {crawl.title}
            </PictureText>
            <Headline text={formatHeadline(results, standings)} allowFontScaling={false} />
          </View>
          <RouteSketch
            stops={crawl.stops}
            height={Math.round(windowHeight * SKETCH_HEIGHT_RATIO)}
          />
          <View style={styles.figures}>
            {listFigures(results).map(({ value, label }) => (
              <View key={label} accessible>
                <PictureText variant="heading" align="center">
                  {value}
                </PictureText>
                <PictureText variant="caption" muted align="center">
                  {label}
                </PictureText>
              </View>
            ))}
          </View>
          <PictureText variant="caption" muted align="center">
            Route © OpenStreetMap contributors
          </PictureText>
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

// The picture is the same for whoever receives it, so it ignores the sender's text size.
function PictureText(textProps) {
  return <Text allowFontScaling={false} {...textProps} />;
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.sheet },
  picture: { gap: spacing.sm, padding: spacing.lg, backgroundColor: colors.surfaceSunken },
  figures: { flexDirection: 'row', justifyContent: 'space-around' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
