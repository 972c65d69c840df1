import { useNavigation } from '@react-navigation/native';

import { useLeaveCrawl } from '../../hooks/useMembers';
import ConfirmSheet from '../ConfirmSheet';
import InviteSheet from '../members/InviteSheet';
import PlanSheet from '../plan/PlanSheet';
import EndCrawlSheet from './EndCrawlSheet';
import HowToPlaySheet from './HowToPlaySheet';
import LiveMenuSheet from './LiveMenuSheet';

/** Shows the sheet `sheetName`: menu, invite, rules, plan, end or leave. */
export default function LiveSheets({ live, sheetName, onOpenSheet }) {
  const onClose = () => onOpenSheet(null);
  return (
    <>
      {sheetName === 'menu' && (
        <LiveMenuSheet live={live} onOpenSheet={onOpenSheet} onClose={onClose} />
      )}
      <InviteSheet crawl={live.crawl} visible={sheetName === 'invite'} onClose={onClose} />
      {sheetName === 'rules' && <HowToPlaySheet mode={live.crawl.mode} onClose={onClose} />}
      {sheetName === 'plan' && <PlanSheet live={live} onClose={onClose} />}
      {sheetName === 'end' && <EndCrawlSheet live={live} onClose={onClose} />}
      {sheetName === 'leave' && <LeaveSheet crawl={live.crawl} onClose={onClose} />}
    </>
  );
}

function LeaveSheet({ crawl, onClose }) {
  const navigation = useNavigation();
  const leaveCrawl = useLeaveCrawl();
  const onSuccess = () => navigation.popTo('Home', { screen: 'Crawls' });
  return (
    <ConfirmSheet
      visible
      destructive
      title="Leave this crawl?"
      message="You keep the points that you have earned, and you can come back with the join code."
      confirmLabel="Leave crawl"
      loading={leaveCrawl.isPending}
      error={leaveCrawl.error}
      onConfirm={() => leaveCrawl.mutate(crawl.id, { onSuccess })}
      onClose={onClose}
    />
  );
}
