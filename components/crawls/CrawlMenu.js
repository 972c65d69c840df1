import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useCancelCrawl, useDeleteCrawl, useExportCalendar } from '../../hooks/useCrawls';
import { useLeaveCrawl } from '../../hooks/useMembers';
import useToast from '../../hooks/useToast';
import { colors } from '../../styles';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

const REMOVALS = {
  leave: {
    icon: LogOut,
    label: 'Leave crawl',
    title: 'Leave this crawl?',
    message: 'You will need an invitation or the join code to come back.',
    organiserMessage: 'Whoever joined first becomes the organiser.',
    cancelLabel: 'Stay',
    toast: 'You left the crawl',
  },
  cancel: {
    icon: Ban,
    label: 'Cancel crawl',
    title: 'Cancel this crawl?',
    message: 'Everyone who is coming will be told. This cannot be undone.',
    cancelLabel: 'Keep it',
    toast: 'Crawl cancelled',
  },
  delete: {
    icon: Trash,
    label: 'Delete crawl',
    title: 'Delete this crawl?',
    message: 'Its plan is deleted for good.',
    cancelLabel: 'Keep it',
    toast: 'Crawl deleted',
  },
};

/** Returns the keys of REMOVALS that the user may apply to `crawl`. */
export function listRemovals({ state, myRole, myStatus, participants }) {
  const isOrganiser = myRole === 'organiser';
  const hasMembers = participants.some(
    ({ role, status }) => role === 'member' && status === 'joined',
  );
  const isActive = state === 'upcoming' || state === 'live';
  return [
    isActive && myStatus !== 'invited' && (!isOrganiser || hasMembers) && 'leave',
    isOrganiser && state === 'upcoming' && 'cancel',
    isOrganiser && (state === 'draft' || state === 'cancelled') && 'delete',
  ].filter(Boolean);
}

/** The rarer actions on a crawl. `onRemoved` follows leaving, cancelling or deleting it. */
export default function CrawlMenu({ crawl, visible, onClose, onRemoved }) {
  const { showToast, showError } = useToast();
  const [removalName, setRemovalName] = useState(null);
  const calendarExport = useExportCalendar();
  const mutations = { leave: useLeaveCrawl(), cancel: useCancelCrawl(), delete: useDeleteCrawl() };
  const removal = REMOVALS[removalName];
  const mutation = mutations[removalName];

  function askRemoval(name) {
    mutations[name].reset();
    onClose();
    setRemovalName(name);
  }

  function confirmRemoval() {
    mutation.mutate(crawl.id, {
      onSuccess() {
        setRemovalName(null);
        showToast(removal.toast);
        onRemoved();
      },
    });
  }

  return (
    <>
      <Sheet visible={visible} title={crawl.title} onClose={onClose}>
        <RowGroup>
          {crawl.state === 'upcoming' && (
            <ListRow
              icon={CalendarPlus}
              title="Add to calendar"
              onPress={() => {
                onClose();
                calendarExport.mutate(crawl.id, { onError: showError });
              }}
            />
          )}
          {listRemovals(crawl).map((name) => (
            <ListRow
              key={name}
              icon={REMOVALS[name].icon}
              iconColor={colors.danger}
              title={REMOVALS[name].label}
              titleColor={colors.danger}
              chevron={false}
              onPress={() => askRemoval(name)}
            />
          ))}
        </RowGroup>
      </Sheet>
      {removal && (
        <ConfirmSheet
          visible
          title={removal.title}
          message={(crawl.myRole === 'organiser' && removal.organiserMessage) || removal.message}
          confirmLabel={removal.label}
          cancelLabel={removal.cancelLabel}
          destructive
          loading={mutation.isPending}
          error={mutation.error}
          onConfirm={confirmRemoval}
          onClose={() => setRemovalName(null)}
        />
      )}
    </>
  );
}
