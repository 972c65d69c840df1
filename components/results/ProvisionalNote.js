import Hourglass from 'lucide-react-native/icons/hourglass';

import { formatTime } from '../../utils/format';
import Banner from '../Banner';

const PROVISIONAL_DURATION_MS = 60 * 60 * 1000;

/** Says why a game's result can still change. */
export default function ProvisionalNote({ results: { crawl, isFinal } }) {
  if (isFinal || crawl.mode === 'plain') return null;
  if (!crawl.finishedAt) return <Banner icon={Hourglass} message="The race is still on." />;

  const finalTime = formatTime(Date.parse(crawl.finishedAt) + PROVISIONAL_DURATION_MS);
  return (
    <Banner
      icon={Hourglass}
      message={`Final at ${finalTime}. Until then, anything tapped without signal still counts.`}
    />
  );
}
