import { colors } from '../../styles';
import Tag from '../Tag';

const TAGS = {
  organiser: { label: 'Organiser', color: colors.warning },
  joined: { label: 'Coming', color: colors.success },
  invited: { label: 'Invited', color: colors.textAccent },
  declined: { label: 'Declined', color: colors.textMuted },
  withdrawn: { label: 'Not racing', color: colors.textMuted },
};

export default function StatusTag({ participant: { role, status } }) {
  return <Tag {...TAGS[role === 'organiser' ? role : status]} />;
}
