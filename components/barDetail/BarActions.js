import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCheckIn } from '../../hooks/useCheckIn';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import CheckInButton from '../checkIn/CheckInButton';
import CheckInHint from '../checkIn/CheckInHint';
import AddToCrawlSheet from '../crawls/AddToCrawlSheet';

// On a narrower screen the two buttons fit side by side only with the short label.
const MIN_WIDTH_FOR_LABEL = 360;

/** The pinned actions of Bar Detail: Add to crawl and Check in. */
export default function BarActions({ bar, lastCheckInAt }) {
  const { width } = useWindowDimensions();
  const checkIn = useCheckIn({ bar, lastCheckInAt });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <CheckInHint checkIn={checkIn} />
      <ButtonRow>
        <Button
          label={width >= MIN_WIDTH_FOR_LABEL ? 'Add to crawl' : 'Add'}
          aria-label="Add to crawl"
          icon={Plus}
          variant="secondary"
          onPress={() => setIsSheetVisible(true)}
        />
        <CheckInButton checkIn={checkIn} />
      </ButtonRow>
      <AddToCrawlSheet
        bar={bar}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
