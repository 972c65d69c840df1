import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Play from 'lucide-react-native/icons/play';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { EARLY_START_MS, TEAM_COUNT } from '../../constants/crawlLimits';
import { useExportCalendar, useStartCrawl } from '../../hooks/useCrawls';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAcceptInvitation, useDeclineInvitation } from '../../hooks/useMembers';
import { useServerTime } from '../../hooks/useServerTime';
import useToast from '../../hooks/useToast';
import { getCrawlRoute } from '../../navigation/crawlRoute';
import { playSuccessHaptic } from '../../utils/haptics';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

const CLOCK_INTERVAL_MS = 5000;
const OPEN_LABELS = { draft: 'Edit draft', live: 'Open live crawl', finished: 'See results' };

/** The user's next step for `crawl`, which is not cancelled. */
export default function OverviewFooter({ crawl, onInvite }) {
  const navigation = useNavigation();

  if (crawl.myStatus === 'invited') return <InvitationActions crawlId={crawl.id} />;
  if (crawl.state !== 'upcoming') {
    return (
      <Button
        label={OPEN_LABELS[crawl.state]}
        onPress={() => navigation.navigate(...getCrawlRoute(crawl), { pop: true })}
      />
    );
  }
  if (crawl.myRole === 'organiser') return <OrganiserActions crawl={crawl} onInvite={onInvite} />;
  return <MemberActions crawl={crawl} onInvite={onInvite} />;
}

function InvitationActions({ crawlId }) {
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const acceptance = useAcceptInvitation();
  const refusal = useDeclineInvitation();

  function acceptInvitation() {
    acceptance.mutate(crawlId, { onError: showError });
  }

  function declineInvitation() {
    refusal.mutate(crawlId, {
      onError: showError,
      onSuccess() {
        showToast('Invitation declined');
        navigation.goBack();
      },
    });
  }

  return (
    <ButtonRow>
      <Button
        label="Decline"
        variant="secondary"
        loading={refusal.isPending}
        onPress={declineInvitation}
      />
      <Button label="Accept" loading={acceptance.isPending} onPress={acceptInvitation} />
    </ButtonRow>
  );
}

function getStartProblem({ startAt, mode, participants }, now, isOnline) {
  const earliestStart = new Date(startAt) - EARLY_START_MS;
  const racers = participants.filter(({ status, teamId }) => status === 'joined' && teamId);
  if (!isOnline) return 'Needs a connection';
  if (now < earliestStart) return 'You can start from an hour before.';
  if (mode === 'race' && new Set(racers.map(({ teamId }) => teamId)).size < TEAM_COUNT.min) {
    return 'A race needs players on two teams.';
  }
  return null;
}

function OrganiserActions({ crawl, onInvite }) {
  const { showError } = useToast();
  const start = useStartCrawl();
  const problem = getStartProblem(crawl, useServerTime(CLOCK_INTERVAL_MS), useIsOnline());

  return (
    <ButtonRow note={problem}>
      <Button
        label="Invite"
        icon={UserPlus}
        variant={problem ? 'primary' : 'secondary'}
        onPress={onInvite}
      />
      <Button
        label="Start"
        icon={Play}
        disabled={Boolean(problem)}
        loading={start.isPending}
        onPress={() => start.mutateAsync(crawl.id).then(playSuccessHaptic, showError)}
      />
    </ButtonRow>
  );
}

function MemberActions({ crawl, onInvite }) {
  const { showError } = useToast();
  const calendarExport = useExportCalendar();
  return (
    <ButtonRow>
      <Button
        label="Calendar"
        aria-label="Add to calendar"
        variant="secondary"
        icon={CalendarPlus}
        loading={calendarExport.isPending}
        onPress={() => calendarExport.mutate(crawl.id, { onError: showError })}
      />
      {crawl.joinCode && <Button label="Invite" icon={UserPlus} onPress={onInvite} />}
    </ButtonRow>
  );
}
