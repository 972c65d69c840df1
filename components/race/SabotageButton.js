import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';

import Button from '../Button';
import SabotageSheet from './SabotageSheet';

export default function SabotageButton({ live }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { sabotageLeft } = live.myTeam;
  return (
    <>
      <Button
        variant="secondary"
        icon={Snowflake}
        label={`Sabotage · ${sabotageLeft}`}
        aria-label={`Sabotage, ${sabotageLeft} left`}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <SabotageSheet live={live} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
