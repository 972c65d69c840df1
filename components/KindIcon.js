import { getBarKind } from '../constants/barKinds';
import { CRAWL_MODES } from '../constants/crawlModes';
import IconTile from './IconTile';

/** The tile of a bar `kind`, or of a crawl `mode`. */
export default function KindIcon({ kind, mode, ...tileProps }) {
  const { icon, color } = mode ? CRAWL_MODES[mode] : getBarKind(kind);
  return <IconTile icon={icon} color={color} {...tileProps} />;
}
