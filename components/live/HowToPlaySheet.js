import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';

import { POINTS } from '../../constants/points';
import { colors } from '../../styles';
import { SKIP_PENALTY } from '../../utils/golf';
import Button from '../Button';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

const RULES_BY_MODE = {
  plain: [
    {
      icon: MapPin,
      title: 'Check in at each stop',
      text: `Each check-in is worth ${POINTS.checkin} points.`,
    },
    {
      icon: Footprints,
      title: 'Move together',
      text: 'The first check-in at the next stop moves the whole group on.',
    },
    {
      icon: Sparkles,
      color: colors.points,
      title: 'Take on challenges',
      text: `Tick one off after you check in, for ${POINTS.challenge} points.`,
    },
  ],
  race: [
    {
      icon: Search,
      title: 'Solve the clue',
      text: `Name the bar to put it on your map, or walk there and tap "We're here".`,
    },
    {
      icon: MapPin,
      title: 'Check in to move on',
      text: "One teammate's check-in unlocks the next clue. The final stop needs all of you.",
    },
    {
      icon: Snowflake,
      color: colors.frozen,
      title: 'Freeze a rival',
      text: "Your team has 2 sabotages. Each blocks a rival's check-ins for 5 minutes.",
    },
    {
      icon: Trophy,
      color: colors.points,
      title: 'Finish first',
      text: `Everyone on the winning team gets ${POINTS.race_win} points.`,
    },
  ],
  golf: [
    {
      icon: LandPlot,
      title: 'Every bar is a hole',
      text: 'Count the sips that your drink takes, and enter them against the par.',
    },
    {
      icon: GlassWater,
      color: colors.frozen,
      title: 'Any drink counts',
      text: 'Water too. Nothing is timed, so go at your own pace.',
    },
    {
      icon: SkipForward,
      title: 'Skip any hole',
      text: `It counts as ${SKIP_PENALTY} over par, and you can change it until the crawl ends.`,
    },
    {
      icon: Trophy,
      color: colors.points,
      title: 'Lowest score wins',
      text: `The winner gets ${POINTS.golf_win} points, and a tie shares the win.`,
    },
  ],
};

export default function HowToPlaySheet({ mode, onClose }) {
  return (
    <Sheet visible title="How to play" onClose={onClose}>
      <RowGroup>
        {RULES_BY_MODE[mode].map(({ icon, color, title, text }) => (
          <ListRow
            key={title}
            left={<IconTile icon={icon} color={color} size={44} round />}
            title={title}
            subtitle={text}
          />
        ))}
      </RowGroup>
      <Button label="Got it" onPress={onClose} />
    </Sheet>
  );
}
