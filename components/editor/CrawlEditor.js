import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';

import { usePublishCrawl } from '../../hooks/useCrawls';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useRegenerateCrawl } from '../../hooks/useGenerator';
import { usePlanActions } from '../../hooks/usePlanActions';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { usePlanRoute } from '../../hooks/usePlanRoute';
import { usePlanSubmission } from '../../hooks/usePlanSubmission';
import useToast from '../../hooks/useToast';
import { playSuccessHaptic } from '../../utils/haptics';
import { hasHiddenStops } from '../../utils/plan';
import ConfirmSheet from '../ConfirmSheet';
import CrawlMenu from '../crawls/CrawlMenu';
import Itinerary from '../crawls/Itinerary';
import RouteArtwork from '../crawls/RouteArtwork';
import TimeZoneNote from '../crawls/TimeZoneNote';
import DiscardSheet from '../DiscardSheet';
import InviteSheet from '../members/InviteSheet';
import TeamAssignmentSheet from '../members/TeamAssignmentSheet';
import EditorFooter from './EditorFooter';
import EditorHeader from './EditorHeader';
import EditorLayout from './EditorLayout';
import PlanOptions from './PlanOptions';
import PlanStops from './PlanStops';
import PlanWarnings from './PlanWarnings';
import StaleEditSheet from './StaleEditSheet';
import TeamsSheet from './TeamsSheet';

/** `crawlQuery` has no data until a new crawl is first saved. */
export default function CrawlEditor({ crawlQuery, firstBar }) {
  const crawl = crawlQuery.data;
  const navigation = useNavigation();
  const scrollRef = useAnimatedRef();
  const { showToast } = useToast();
  const [openSheet, setOpenSheet] = useState(null);

  const editor = usePlanEditor(crawl, firstBar);
  const { plan, editPlan, isDirty } = editor;
  const { route, error: routeError, refetch: refetchRoute } = usePlanRoute(plan);
  const actions = usePlanActions(editor, route);
  const submission = usePlanSubmission(editor, crawlQuery);
  const { submitPlan, pendingAction } = submission;
  const discardPrompt = useDiscardPrompt(isDirty || (!crawl && plan.stops.length > 0));
  const publishing = usePublishCrawl();
  const regeneration = useRegenerateCrawl();

  const isDraft = !crawl || crawl.state === 'draft';
  const isRouteHidden = hasHiddenStops(plan);
  const canRegenerate = isDraft && crawl?.generated && plan.stops.length > 0;
  const closeSheet = () => setOpenSheet(null);

  function handleSave() {
    submitPlan('save', () => {
      showToast(isDraft ? 'Draft saved' : 'Changes saved');
      if (!isDraft) {
        discardPrompt.allowLeave();
        navigation.goBack();
      }
    });
  }

  function handlePublish() {
    submitPlan('publish', async ({ id }) => {
      await publishing.mutateAsync(id);
      playSuccessHaptic();
      discardPrompt.allowLeave();
      navigation.replace('CrawlOverview', { crawlId: id });
    });
  }

  function handleRegenerate() {
    closeSheet();
    submitPlan('regenerate', async (savedCrawl) => {
      await regeneration.mutateAsync(savedCrawl);
      editor.discardEdits();
    });
  }

  function handleInvite() {
    if (crawl) setOpenSheet('invite');
    else submitPlan('invite', () => setOpenSheet('invite'));
  }

  return (
    <EditorLayout
      scrollRef={scrollRef}
      stops={isRouteHidden ? [] : plan.stops}
      route={route}
      isShortening={actions.isShortening}
      onShorten={actions.shortenRoute}
      header={
        <EditorHeader
          title={plan.title}
          onChangeTitle={(title) => editPlan((current) => ({ ...current, title }))}
          isInviting={pendingAction === 'invite'}
          onInvite={handleInvite}
          onOpenMenu={crawl && (() => setOpenSheet('menu'))}
        />
      }
      footer={
        <EditorFooter
          plan={plan}
          isDraft={isDraft}
          isSaved={Boolean(crawl) && !isDirty}
          pendingAction={pendingAction}
          onSave={handleSave}
          onPublish={handlePublish}
        />
      }
    >
      {plan.stops.length === 0 && (
        <RouteArtwork
          title="Where do we start?"
          message="Add a few bars and we'll draw the walk between them."
        />
      )}
      {isRouteHidden && (
        <RouteArtwork
          isHidden
          title="The route is a secret"
          message="The bars and clues are hidden from you too, so you can race fairly."
        />
      )}
      <PlanOptions
        plan={plan}
        editPlan={editPlan}
        onEditTeams={() => setOpenSheet('teams')}
        isDraftingClues={actions.isDraftingClues}
        onDraftClues={actions.draftClues}
        isRegenerating={pendingAction === 'regenerate'}
        onRegenerate={
          canRegenerate && (isDirty ? () => setOpenSheet('regenerate') : handleRegenerate)
        }
      />
      <PlanWarnings plan={plan} route={route} routeError={routeError} onRetryRoute={refetchRoute} />
      {isRouteHidden ? (
        <Itinerary crawl={crawl} />
      ) : (
        <PlanStops
          plan={plan}
          route={route}
          editPlan={editPlan}
          actions={actions}
          scrollRef={scrollRef}
        />
      )}
      <TimeZoneNote crawl={plan} />

      <TeamsSheet
        visible={openSheet === 'teams'}
        initialTeams={plan.teams}
        onChange={(teams) => editPlan((current) => ({ ...current, teams }))}
        isSaving={pendingAction === 'assign'}
        onAssignPlayers={() => submitPlan('assign', () => setOpenSheet('assignment'))}
        onClose={closeSheet}
      />
      {crawl && (
        <>
          <InviteSheet crawl={crawl} visible={openSheet === 'invite'} onClose={closeSheet} />
          <TeamAssignmentSheet
            crawl={crawl}
            visible={openSheet === 'assignment'}
            onClose={closeSheet}
          />
          <CrawlMenu
            crawl={crawl}
            visible={openSheet === 'menu'}
            onClose={closeSheet}
            onRemoved={() => {
              discardPrompt.allowLeave();
              navigation.popTo('Home');
            }}
          />
        </>
      )}
      <StaleEditSheet submission={submission} />
      <ConfirmSheet
        visible={openSheet === 'regenerate'}
        title="Replace these stops?"
        message="You get a different route, and your changes to the stops are lost."
        confirmLabel="Get another route"
        onConfirm={handleRegenerate}
        onClose={closeSheet}
      />
      <DiscardSheet prompt={discardPrompt} />
    </EditorLayout>
  );
}
