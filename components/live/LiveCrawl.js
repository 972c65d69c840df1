import { memo, useState } from 'react';

import { useLiveAnnouncements } from '../../hooks/useLiveAnnouncements';
import { useLiveView } from '../../hooks/useLiveCrawl';
import GolfView from '../golf/GolfView';
import RaceView from '../race/RaceView';
import LiveSheets from './LiveSheets';
import PlainView from './PlainView';
import PositionSharing from './PositionSharing';

const VIEWS_BY_MODE = { plain: PlainView, race: RaceView, golf: GolfView };

function LiveCrawl({ state, showJoinCode }) {
  const live = useLiveView(state);
  const [sheetName, setSheetName] = useState(showJoinCode ? 'invite' : null);
  useLiveAnnouncements(live);

  const ModeView = VIEWS_BY_MODE[live.crawl.mode];
  return (
    <>
      <ModeView live={live} onOpenSheet={setSheetName} />
      <LiveSheets live={live} sheetName={sheetName} onOpenSheet={setSheetName} />
      <PositionSharing crawlId={live.crawl.id} />
    </>
  );
}

// `state` keeps its identity over an unchanged poll, so nothing below renders.
export default memo(LiveCrawl);
