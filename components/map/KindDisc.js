import { BAR_KINDS } from '../../constants/barKinds';
import { colors } from '../../styles';
import MarkerDisc from './MarkerDisc';

/** The body of a marker in the colour and with the icon of a bar's `kind`. */
export default function KindDisc({ kind }) {
  const { icon: Icon, color } = BAR_KINDS[kind];
  return (
    <MarkerDisc size={34} color={color}>
      <Icon size={17} color={colors.textInverse} />
    </MarkerDisc>
  );
}
