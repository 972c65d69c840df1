import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Header from '../components/Header';
import BarClusters from '../components/map/BarClusters';
import MapCanvas from '../components/map/MapCanvas';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import { useMyStats } from '../hooks/useMe';
import { spacing } from '../styles';
import { formatCount } from '../utils/format';

const MAP_PADDING = { top: 56, right: 56, bottom: 56, left: 56 };

export default function VisitedBarsScreen({ navigation }) {
  const stats = useMyStats();
  const openBar = useCallback(
    ({ id }) => navigation.navigate('BarDetail', { barId: id }),
    [navigation],
  );
  const title = stats.data ? `${formatCount(stats.data.barCount, 'bar')} visited` : 'Your map';

  return (
    <Screen header={<Header title={title} />} scroll={false} padded={false}>
      <QueryView query={stats} skeleton={<Skeleton height={360} />} inset={styles.inset}>
        {({ visitedBars }) => (
          <MapCanvas fitPoints={visitedBars} padding={MAP_PADDING} style={styles.map}>
            <BarClusters bars={visitedBars} onPressBar={openBar} />
          </MapCanvas>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  inset: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
