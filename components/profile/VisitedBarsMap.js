import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import Card from '../Card';
import Chip from '../Chip';
import BarClusters from '../map/BarClusters';
import MapCanvas from '../map/MapCanvas';

const MAP_PADDING = { top: 64, right: 40, bottom: 40, left: 40 };

/** A still preview of the bars that the user has checked in at. */
export default function VisitedBarsMap({ bars, onPress }) {
  return (
    <Card padded={false}>
      <MapCanvas fitPoints={bars} padding={MAP_PADDING} interactive={false} style={styles.map}>
        <BarClusters bars={bars} />
      </MapCanvas>
      <Chip label="Your map" icon={Maximize2} onPress={onPress} style={styles.openButton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 190 },
  openButton: { position: 'absolute', top: spacing.xs, left: spacing.sm },
});
