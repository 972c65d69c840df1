import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { colors } from '../../styles';
import HighlightRow from '../HighlightRow';

export default function NoFriendsCard() {
  const navigation = useNavigation();
  return (
    <HighlightRow
      icon={UserPlus}
      iconColor={colors.textAccent}
      title="Add your first friend"
      subtitle="Follow their nights and points"
      onPress={() => navigation.navigate('Friends')}
    />
  );
}
