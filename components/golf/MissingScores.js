import { formatSearchText } from '../../utils/formatNames';
import { listMissingScores, SKIP_PENALTY } from '../../utils/golf';
import Avatar from '../Avatar';
import Banner from '../Banner';
import Button from '../Button';
import ListPreview from '../ListPreview';
import ListRow from '../ListRow';

const PREVIEW_COUNT = 3;

/** Lists who lacks which scores before the crawl ends, with a way to fill them in. */
export default function MissingScores({ live: { golf, stops, usersById, userId }, onFillIn }) {
  const entries = listMissingScores(golf.rows, stops);
  if (entries.length === 0) return <Banner tone="success" message="Every score is in." />;

  return (
    <>
      <Banner tone="warning" message={`A missing score counts as ${SKIP_PENALTY} over par.`} />
      <ListPreview
        title="Missing scores"
        items={entries}
        previewCount={PREVIEW_COUNT}
        getKey={({ row }) => row.userId}
        getSearchText={({ row }) => formatSearchText(usersById[row.userId])}
        renderRow={({ row, missingStops }) => {
          const user = usersById[row.userId];
          return (
            <ListRow
              left={<Avatar user={user} size={36} />}
              title={user.id === userId ? 'You' : user.displayName}
              subtitle={
                row.scores.length === 0 ? 'No scores, so not ranked' : formatHoles(missingStops)
              }
              actions={
                <Button
                  compact
                  variant="text"
                  label="Fill in"
                  aria-label={`Fill in scores for ${user.displayName}`}
                  onPress={() => onFillIn(user.id)}
                />
              }
            />
          );
        }}
      />
    </>
  );
}

function formatHoles(stops) {
  if (stops.length > 5) return `${stops.length} holes missing`;
  return `${stops.length === 1 ? 'Hole' : 'Holes'} ${stops.map((stop) => stop.order).join(', ')} missing`;
}
