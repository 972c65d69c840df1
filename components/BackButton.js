import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import IconButton from './IconButton';

const APPEARANCES = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  down: { icon: ChevronDown, label: 'Close' },
};

/** `kind`: back, close or down. Without `onPress` it pops the current route. */
export default function BackButton({ kind = 'back', onPress, style }) {
  const navigation = useNavigation();
  return (
    <IconButton
      {...APPEARANCES[kind]}
      onPress={onPress ?? (() => navigation.goBack())}
      style={style}
    />
  );
}
