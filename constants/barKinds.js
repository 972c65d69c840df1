import Beer from 'lucide-react-native/icons/beer';
import Disc3 from 'lucide-react-native/icons/disc-3';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Martini from 'lucide-react-native/icons/martini';
import Wine from 'lucide-react-native/icons/wine';
import { colors } from '../styles';

/** Keyed by the API's bar `kind`. */
export const BAR_KINDS = {
  pub: { label: 'Pub', icon: Beer, color: colors.pub },
  bar: { label: 'Bar', icon: Wine, color: colors.bar },
  cocktail: { label: 'Cocktail', icon: Martini, color: colors.cocktail },
  club: { label: 'Club', icon: Disc3, color: colors.club },
  other: { label: 'Other', icon: GlassWater, color: colors.textMuted },
};

/** Returns the appearance of `kind`. A kind that a newer server adds is drawn as `other`. */
export function getBarKind(kind) {
  return BAR_KINDS[kind] ?? BAR_KINDS.other;
}
