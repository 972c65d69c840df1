import { isInOtherTimeZone } from '../../utils/stopText';
import Text from '../Text';

export default function TimeZoneNote({ crawl }) {
  if (!isInOtherTimeZone(crawl)) return null;
  return (
    <Text variant="caption" muted align="center">
      Stop times are local to the bars. The start time is in your phone&apos;s time zone.
    </Text>
  );
}
