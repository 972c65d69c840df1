import Disc3 from 'lucide-react-native/icons/disc-3';
import Guitar from 'lucide-react-native/icons/guitar';
import Martini from 'lucide-react-native/icons/martini';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Shuffle from 'lucide-react-native/icons/shuffle';

import { colors } from '../styles';

export const MIN_STOP_COUNT = 3;
export const MAX_STOP_COUNT = 8;
export const DEFAULT_STOP_COUNT = 4;
/** A generated stop with its walk. */
export const SECONDS_PER_STOP = 50 * 60;

/** Keyed by the API's `vibe`. Candidates are of `kinds`, and those with one of `tags` come first. */
export const VIBES = {
  cheap: {
    label: 'Cheap',
    description: 'Happy hours and plain pints',
    icon: PiggyBank,
    color: colors.warning,
    kinds: ['pub', 'bar'],
    tags: ['cheap', 'happy_hour'],
  },
  cocktails: {
    label: 'Cocktails',
    description: 'Shaken, stirred, dressed up',
    icon: Martini,
    color: colors.cocktail,
    kinds: ['cocktail', 'bar'],
    tags: ['cocktails'],
  },
  dive: {
    label: 'Dive',
    description: 'Small, loud, full of regulars',
    icon: Guitar,
    color: colors.pub,
    kinds: ['pub', 'bar'],
    tags: ['dive'],
  },
  clubbing: {
    label: 'Clubbing',
    description: 'Warm up, then dance',
    icon: Disc3,
    color: colors.club,
    kinds: ['cocktail', 'bar', 'pub'],
    tags: ['dancing'],
  },
  mixed: {
    label: 'Mixed',
    description: 'A bit of everything',
    icon: Shuffle,
    color: colors.bar,
    kinds: ['pub', 'bar', 'cocktail', 'club', 'other'],
    tags: [],
  },
};
