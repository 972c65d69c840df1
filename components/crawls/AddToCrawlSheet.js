import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator } from 'react-native';

import { STOP_COUNT } from '../../constants/crawlLimits';
import { useActiveCrawls, useAddBarToCrawl } from '../../hooks/useCrawls';
import useToast from '../../hooks/useToast';
import { colors } from '../../styles';
import { formatCount } from '../../utils/format';
import IconTile from '../IconTile';
import KindIcon from '../KindIcon';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import SectionLabel from '../SectionLabel';
import Sheet from '../Sheet';
import SkeletonRows from '../SkeletonRows';

/** Adds `bar` to one of the user's drafts, or opens a new crawl that starts there. */
export default function AddToCrawlSheet({ bar, visible, onClose }) {
  const navigation = useNavigation();

  function openEditor(params) {
    onClose();
    navigation.navigate('CrawlEditor', params);
  }

  return (
    <Sheet visible={visible} title="Add to crawl" subtitle={bar.name} onClose={onClose}>
      <ListRow
        card
        title="New crawl"
        subtitle="Start the night here"
        left={<IconTile icon={Plus} />}
        onPress={() => openEditor({ barId: bar.id })}
      />
      <DraftList bar={bar} onOpenEditor={openEditor} onClose={onClose} />
    </Sheet>
  );
}

function DraftList({ bar, onOpenEditor, onClose }) {
  const crawlsQuery = useActiveCrawls();
  const addition = useAddBarToCrawl();
  const { showToast, showError } = useToast();

  function addToDraft({ id: crawlId, title }) {
    addition.mutate(
      { crawlId, bar },
      {
        onError: showError,
        onSuccess({ isAdded }) {
          onClose();
          showToast(isAdded ? `Added to ${title}` : `Already in ${title}`, {
            tone: isAdded ? 'success' : 'info',
            actionLabel: 'Open',
            onAction: () => onOpenEditor({ crawlId }),
          });
        },
      },
    );
  }

  function renderDraft(draft) {
    const isFull = draft.stopCount >= STOP_COUNT.max;
    const isAdding = addition.isPending && addition.variables.crawlId === draft.id;
    return (
      <ListRow
        key={draft.id}
        card
        title={draft.title}
        subtitle={`${formatCount(draft.stopCount, 'stop')}${isFull ? ' · Full' : ''}`}
        left={<KindIcon mode={draft.mode} />}
        right={isAdding && <ActivityIndicator color={colors.textAccent} />}
        chevron={false}
        disabled={isFull || addition.isPending}
        onPress={() => addToDraft(draft)}
      />
    );
  }

  return (
    <QueryView query={crawlsQuery} skeleton={<SkeletonRows count={2} />}>
      {(crawls) => {
        const drafts = crawls.filter((crawl) => crawl.state === 'draft' && !crawl.isSurprise);
        return (
          drafts.length > 0 && (
            <>
              <SectionLabel>Your drafts</SectionLabel>
              {drafts.map(renderDraft)}
            </>
          )
        );
      }}
    </QueryView>
  );
}
