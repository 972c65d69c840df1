import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';

import Button from '../Button';

/** The main action when the user has no stop left: End crawl for the organiser, else the Album. */
export default function FinalActionButton({ live, onOpenSheet, ...buttonProps }) {
  const navigation = useNavigation();
  return live.isOrganiser ? (
    <Button label="End crawl" icon={Flag} onPress={() => onOpenSheet('end')} {...buttonProps} />
  ) : (
    <Button
      label="Add photos"
      icon={Camera}
      onPress={() => navigation.navigate('Album', { crawlId: live.crawl.id })}
      {...buttonProps}
    />
  );
}
