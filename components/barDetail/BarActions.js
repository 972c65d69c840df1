import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useCheckIn } from '../../hooks/useCheckIn';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import CheckInButton from '../checkIn/CheckInButton';
import CheckInHint from '../checkIn/CheckInHint';
import AddToCrawlSheet from '../crawls/AddToCrawlSheet';

/** The pinned actions of Bar Detail: Add to crawl and Check in. */
export default function BarActions({ bar, lastCheckInAt }) {
  const isNarrowScreen = useIsNarrowScreen();
  const { isLargeText } = useLargeTextLayout();
  const checkIn = useCheckIn({ bar, lastCheckInAt });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <CheckInHint checkIn={checkIn} />
      <ButtonRow>
        <Button
          label={isNarrowScreen ? 'Add' : 'Add to crawl'}
          aria-label="Add to crawl"
          icon={isLargeText ? undefined : Plus}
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
