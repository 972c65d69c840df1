import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useAuth } from '../../context/AuthContext';
import { useUpdateMe } from '../../hooks/useMe';
import useToast from '../../hooks/useToast';
import { colors } from '../../styles';
import { formatCount } from '../../utils/format';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';

export default function LiveMenuSheet({ live, onOpenSheet, onClose }) {
  const { crawl, members, myPoints, isOrganiser } = live;
  const { shareLocation } = useAuth().user;
  const updateMe = useUpdateMe();
  const { showError } = useToast();
  const memberCount = formatCount(members.length, 'person', 'people');

  return (
    <Sheet
      visible
      title={crawl.title}
      subtitle={`${memberCount} · You have earned ${formatCount(myPoints, 'point')}`}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow icon={UserPlus} title="Invite friends" onPress={() => onOpenSheet('invite')} />
        {isOrganiser && (
          <ListRow icon={Route} title="Change the plan" onPress={() => onOpenSheet('plan')} />
        )}
        <ListRow
          icon={CircleQuestionMark}
          title="How to play"
          onPress={() => onOpenSheet('rules')}
        />
        <SwitchRow
          icon={Navigation}
          title="Share my location"
          subtitle="With friends on a live crawl"
          value={updateMe.isPending ? updateMe.variables.shareLocation : shareLocation}
          onValueChange={(value) =>
            updateMe.mutate({ shareLocation: value }, { onError: showError })
          }
        />
      </RowGroup>
      <ListRow
        card
        icon={isOrganiser ? Flag : LogOut}
        iconColor={colors.danger}
        title={isOrganiser ? 'End crawl' : 'Leave crawl'}
        titleColor={colors.danger}
        chevron={false}
        onPress={() => onOpenSheet(isOrganiser ? 'end' : 'leave')}
      />
    </Sheet>
  );
}
