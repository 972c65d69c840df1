import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { parseJoinLink } from '../../navigation/useJoinLink';
import { colors, radius } from '../../styles';
import Banner from '../Banner';
import Card from '../Card';
import EmptyState from '../EmptyState';
import Skeleton from '../Skeleton';
import Text from '../Text';

const VIEWFINDER_HEIGHT = 300;

/** Explains and asks for the camera, then calls `onScan(joinCode)` for a Hopline QR code. */
export default function CodeScanner({ onScan }) {
  const { QrScanner, openSettings } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan(text) {
    const joinCode = parseJoinLink(text);
    if (joinCode) onScan(joinCode);
    else setHasSeenOtherCode(true);
  }

  if (permission === undefined) {
    return <Skeleton width="100%" height={VIEWFINDER_HEIGHT} borderRadius={radius.card} />;
  }
  if (permission === 'undetermined') {
    return (
      <EmptyState
        icon={Camera}
        title="Scan with your camera"
        message="Hopline uses it to read the QR code. Nothing is recorded."
        actionLabel="Continue"
        onAction={requestPermission}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        color={colors.warning}
        title="The camera is off for Hopline"
        message="Allow it in Settings, or type the code instead."
        actionLabel="Open Settings"
        onAction={() => openSettings()}
      />
    );
  }
  return (
    <>
      <Card padded={false} style={styles.viewfinder}>
        <QrScanner style={StyleSheet.absoluteFill} onScan={handleScan} />
        <View style={styles.frame} />
      </Card>
      {hasSeenOtherCode ? (
        <Banner tone="warning" message="That QR code is not a Hopline invitation." />
      ) : (
        <Text variant="small" muted align="center">
          Point at the QR code on your friend&apos;s phone.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: VIEWFINDER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceSunken,
  },
  frame: {
    width: 200,
    height: 200,
    borderWidth: 3,
    borderColor: colors.routeLine,
    borderRadius: radius.sheet,
  },
});
