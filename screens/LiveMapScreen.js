import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Header from '../components/Header';
import IconButton from '../components/IconButton';
import LiveMap from '../components/live/LiveMap';
import PositionSharing from '../components/live/PositionSharing';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useLiveCrawl, useLiveView } from '../hooks/useLiveCrawl';

export default function LiveMapScreen({ route }) {
  const query = useLiveCrawl(route.params.crawlId);
  if (query.data) return <FullMap state={query.data} />;
  return (
    <Screen header={<Header />}>
      <QueryView query={query} />
    </Screen>
  );
}

function FullMap({ state }) {
  const live = useLiveView(state);
  const insets = useSafeAreaInsets();
  const [cameraKey, setCameraKey] = useState(0);

  return (
    <View style={styles.screen}>
      <LiveMap
        live={live}
        cameraKey={cameraKey}
        creditInset={insets.bottom}
        padding={{ top: insets.top + 90, bottom: insets.bottom + 60, left: 44, right: 44 }}
        style={styles.screen}
      />
      <Header
        style={[styles.header, { top: insets.top }]}
        right={
          <IconButton
            icon={LocateFixed}
            label="Show the whole route"
            onPress={() => setCameraKey(cameraKey + 1)}
          />
        }
      />
      <PositionSharing crawlId={live.crawl.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { position: 'absolute', left: 0, right: 0 },
});
