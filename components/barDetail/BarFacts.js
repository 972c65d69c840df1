import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import { formatDate } from '../../utils/format';
import Button from '../Button';
import ReportSheet from '../ReportSheet';
import Text from '../Text';
import OpeningHoursCard from './OpeningHoursCard';
import TagVotes from './TagVotes';
import VisitCards from './VisitCards';

/** Everything under the heading of Bar Detail. */
export default function BarFacts({ detail }) {
  const { bar } = detail;
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <OpeningHoursCard week={detail.week} rawHours={bar.openingHours} />
      <VisitCards detail={detail} />
      <TagVotes detail={detail} />
      <Button
        label="Report a problem"
        icon={Flag}
        variant="text"
        compact
        onPress={() => setIsReporting(true)}
      />
      <Text variant="caption" muted align="center">
        {detail.isUserAdded ? 'Added by a Hopline user' : 'From OpenStreetMap'} ·{' '}
        {formatDate(bar.fetchedAt)}
      </Text>
      <ReportSheet
        visible={isReporting}
        target={{ type: 'bar', id: bar.id, name: bar.name }}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
