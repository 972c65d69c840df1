import Accessibility from 'lucide-react-native/icons/accessibility';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Guitar from 'lucide-react-native/icons/guitar';
import Martini from 'lucide-react-native/icons/martini';
import Music from 'lucide-react-native/icons/music';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Sun from 'lucide-react-native/icons/sun';
import Utensils from 'lucide-react-native/icons/utensils';

/** The tags that users vote on, keyed by the API's `VoteTag`. */
export const VOTE_TAGS = {
  cheap: { label: 'Cheap', icon: PiggyBank },
  dive: { label: 'Dive', icon: Guitar },
  cocktails: { label: 'Cocktails', icon: Martini },
  dancing: { label: 'Dancing', icon: Music },
};

/** The other values of the API's `BarTag`, which come from the map data alone. */
export const AMENITY_TAGS = {
  outdoor_seating: { label: 'Outdoor seating', icon: Sun },
  step_free: { label: 'Step-free', icon: Accessibility },
  food: { label: 'Food', icon: Utensils },
  happy_hour: { label: 'Happy hour', icon: BadgePercent },
};
