import { useCheckIn } from '../../hooks/useCheckIn';
import { getCheckInOptions } from '../../utils/liveView';
import ButtonRow from '../ButtonRow';
import CheckInButton from '../checkIn/CheckInButton';
import CheckInHint from '../checkIn/CheckInHint';

/** The check-in button for `live.checkInStop`. `children` are buttons to its left. */
export default function CheckInFooter({ live, children }) {
  const checkIn = useCheckIn(getCheckInOptions(live));
  return (
    <>
      <CheckInHint checkIn={checkIn} namesBar />
      <ButtonRow>
        {children}
        <CheckInButton checkIn={checkIn} />
      </ButtonRow>
    </>
  );
}
