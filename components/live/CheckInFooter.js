import { StyleSheet, View } from 'react-native';

import { useCheckIn } from '../../hooks/useCheckIn';
import { spacing } from '../../styles';
import { getCheckInOptions } from '../../utils/liveView';
import CheckInButton from '../checkIn/CheckInButton';
import CheckInHint from '../checkIn/CheckInHint';

/** The check-in button for `live.checkInStop`. `children` sit to its left. */
export default function CheckInFooter({ live, children }) {
  const checkIn = useCheckIn(getCheckInOptions(live));
  return (
    <>
      <CheckInHint checkIn={checkIn} namesBar />
      <View style={styles.row}>
        {children}
        <CheckInButton checkIn={checkIn} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  button: { flexGrow: 1 },
});
