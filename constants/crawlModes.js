import Flag from 'lucide-react-native/icons/flag';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Route from 'lucide-react-native/icons/route';
import { colors } from '../styles';

/** Keyed by the API's crawl `mode`. */
export const CRAWL_MODES = {
  plain: { label: 'Plain', icon: Route, color: colors.textAccent },
  race: { label: 'Race', icon: Flag, color: colors.danger },
  golf: { label: 'Golf', icon: LandPlot, color: colors.success },
};
