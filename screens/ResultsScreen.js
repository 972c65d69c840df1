import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import Header from '../components/Header';
import HomeSafeRow from '../components/homeSafe/HomeSafeRow';
import IconButton from '../components/IconButton';
import FloatingHeader from '../components/live/FloatingHeader';
import SyncBanner from '../components/offline/SyncBanner';
import PullToRefresh from '../components/PullToRefresh';
import QueryView from '../components/QueryView';
import Figures from '../components/results/Figures';
import PhotoStrip from '../components/results/PhotoStrip';
import PointsCard from '../components/results/PointsCard';
import ProvisionalNote from '../components/results/ProvisionalNote';
import ResultDetails from '../components/results/ResultDetails';
import ResultsFooter from '../components/results/ResultsFooter';
import ResultsHero from '../components/results/ResultsHero';
import ResultsSkeleton from '../components/results/ResultsSkeleton';
import ShareSheet from '../components/results/ShareSheet';
import Screen from '../components/Screen';
import StaleDataBanner from '../components/StaleDataBanner';
import { useHeaderBackdrop } from '../hooks/useHeaderBackdrop';
import { useAlbum } from '../hooks/usePhotos';
import { useResults } from '../hooks/useResults';
import { spacing } from '../styles';
import { listStandings } from '../utils/results';

export default function ResultsScreen({ navigation, route }) {
  const { crawlId } = route.params;
  const query = useResults(crawlId);
  const album = useAlbum(crawlId);
  const [isSharing, setIsSharing] = useState(false);
  const { handleScroll, backdropStyle } = useHeaderBackdrop();
  const results = query.data;

  if (!results) {
    return (
      <Screen header={<Header back="close" />}>
        <QueryView query={query} skeleton={<ResultsSkeleton />} />
      </Screen>
    );
  }

  const standings = listStandings(results);
  const openAlbum = (photoId) => navigation.navigate('Album', { crawlId, photoId });
  const footer = (
    <ResultsFooter crawl={results.crawl} photoCount={album.totalCount} onOpenAlbum={openAlbum} />
  );

  return (
    <Screen underStatusBar scroll={false} padded={false} footer={footer}>
      <Animated.ScrollView
        onScroll={handleScroll}
        showsVerticalScrollIndicator={false}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      >
        <ResultsHero results={results} standings={standings} />
        <View style={styles.content}>
          <SyncBanner />
          <StaleDataBanner query={query} />
          <Figures results={results} />
          <PointsCard total={results.myPoints} lines={results.myPointLines} />
          <HomeSafeRow crawlId={crawlId} />
          <ProvisionalNote results={results} />
          <PhotoStrip photos={album.photos} onPressPhoto={openAlbum} />
          <ResultDetails results={results} standings={standings} />
        </View>
      </Animated.ScrollView>
      <FloatingHeader
        back="close"
        backdropStyle={backdropStyle}
        right={
          <IconButton icon={Share2} label="Share the night" onPress={() => setIsSharing(true)} />
        }
      />
      {isSharing && (
        <ShareSheet results={results} standings={standings} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
