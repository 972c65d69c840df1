import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import Button from '../Button';
import SabotageSheet from './SabotageSheet';

// The narrowest window, at the default text size, in which both footer labels fit on one row.
const MIN_SHARED_ROW_WIDTH = 370;

/** `sharesRow` shortens the label where the check-in button needs the room. */
export default function SabotageButton({ live, sharesRow = false }) {
  const { width, fontScale } = useWindowDimensions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { sabotageLeft } = live.myTeam;
  const isShort = sharesRow && width / fontScale < MIN_SHARED_ROW_WIDTH;

  return (
    <>
      <Button
        variant="secondary"
        icon={Snowflake}
        label={isShort ? String(sabotageLeft) : `Sabotage · ${sabotageLeft}`}
        aria-label={`Sabotage, ${sabotageLeft} left`}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <SabotageSheet live={live} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
