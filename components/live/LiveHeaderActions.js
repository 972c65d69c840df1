import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import IconButton from '../IconButton';

export default function LiveHeaderActions({ crawlId, onOpenSheet }) {
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon={Camera}
        label="Album"
        onPress={() => navigation.navigate('Album', { crawlId })}
      />
      <IconButton icon={Ellipsis} label="Crawl menu" onPress={() => onOpenSheet('menu')} />
    </>
  );
}
